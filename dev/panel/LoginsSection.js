import LogIn from 'lucide-react-native/icons/log-in';
import { ListRow } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import { TEST_LOGINS } from '../seed/accounts';

export function LoginsSection({ adapters, onClose }) {
  return (
    <Section title="Test logins">
      {TEST_LOGINS.map(({ id, email, description }) => (
        <ListRow
          key={id}
          icon={LogIn}
          title={description}
          subtitle={email}
          onPress={() => adapters.dev.signInAs(id).then(onClose)}
        />
      ))}
    </Section>
  );
}
