import 'react-native-get-random-values';
import { v4 } from 'uuid';

/** An id for a record that is made on this device. */
export const newId = () => v4();
