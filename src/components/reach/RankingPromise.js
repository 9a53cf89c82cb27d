import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Notice } from '../Notice';

export function RankingPromise() {
  return (
    <Notice
      icon={ShieldCheck}
      tone="earnings"
      message="Nothing else counts. Nobody can pay to rank higher, and reports, wording or price never push a post down."
    />
  );
}
