import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { openConfiguredLink } from '../../hooks/links';
import { colors, sizes } from '../../theme';

/** `children` follow the `rows` of settingsRows.js. */
export function SettingsSection({ title, rows, children }) {
  const navigation = useNavigation();
  return (
    <Section title={title}>
      {rows.map(({ route, link, ...row }) => (
        <ListRow
          key={row.title}
          {...row}
          role={link ? 'link' : 'button'}
          trailing={link && <ExternalLink size={sizes.iconMedium} color={colors.textMuted} />}
          onPress={() => (link ? openConfiguredLink(link) : navigation.navigate(route))}
        />
      ))}
      {children}
    </Section>
  );
}
