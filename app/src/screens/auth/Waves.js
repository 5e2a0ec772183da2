import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

/** Rows of swell, each half a wave along from the last and a little fainter. */
export function Waves({ rows, length }) {
  const { width } = useWindowDimensions();
  const spacing = length / 4;
  const swell = `q${length / 2} ${length * 0.32} ${length} 0`.repeat(Math.ceil(width / length) + 1);
  return (
    <Svg width="100%" height={(rows - 0.5) * spacing} aria-hidden>
      {Array.from({ length: rows }, (_, row) => (
        <Path
          key={row}
          d={`M${row % 2 ? 0 : -length / 2} ${row * spacing + 2}${swell}`}
          fill="none"
          stroke={colors.inverse}
          strokeWidth={1.75}
          strokeOpacity={0.55 * (1 - row / (rows + 0.5))}
        />
      ))}
    </Svg>
  );
}
