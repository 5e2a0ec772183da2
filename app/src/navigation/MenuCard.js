import { useNavigation } from '@react-navigation/native';
import { Icon, ListCard, ListRow, Row } from '../components';

export function MenuCard({ entries }) {
  const navigation = useNavigation();
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map(({ name, icon, label, Badge }) => (
        <ListRow
          key={name}
          icon={icon}
          title={label}
          trailing={
            Badge && (
              <Row>
                <Badge />
                <Icon name="chevron-forward" size={18} />
              </Row>
            )
          }
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </ListCard>
  );
}
