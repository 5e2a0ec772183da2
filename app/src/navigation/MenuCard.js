import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../components';

export function MenuCard({ entries }) {
  const navigation = useNavigation();
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map(({ name, icon, label }) => (
        <ListRow key={name} icon={icon} title={label} onPress={() => navigation.navigate(name)} />
      ))}
    </ListCard>
  );
}
