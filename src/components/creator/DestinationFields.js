import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';
import { MAX_PAYOUT_FIELD_LENGTH } from '../../../functions/common/payout';
import { spacing } from '../../theme';
import { PAYOUT_METHOD_LABELS } from '../../utils/earningsFormat';
import { getErrorMessage } from '../../utils/errorMessages';
import { ChipRow } from '../ChipRow';
import { TextField } from '../TextField';

const METHOD_OPTIONS = [
  { value: 'paypal', label: PAYOUT_METHOD_LABELS.paypal, icon: Mail },
  { value: 'bank', label: PAYOUT_METHOD_LABELS.bank, icon: Landmark },
];

const HOLDER_FIELD = {
  label: 'Name on the account',
  autoComplete: 'name',
  autoCapitalize: 'words',
};

const FIELDS_BY_METHOD = {
  paypal: {
    holderName: HOLDER_FIELD,
    account: { label: 'PayPal email', inputMode: 'email', autoCapitalize: 'none' },
  },
  bank: {
    holderName: HOLDER_FIELD,
    account: { label: 'IBAN or account number', autoCapitalize: 'characters' },
    bankCode: {
      label: 'Routing number, sort code or BIC',
      hint: 'Not needed with an IBAN.',
      autoCapitalize: 'characters',
    },
  },
};

/** @param {object} props.reasons The refusal reason of each invalid field. */
export function DestinationFields({ destination, reasons, onChange }) {
  /** Each method keeps its own account text, so switching back restores it. */
  function changeMethod(method) {
    if (method === destination.method) return;
    const { account, otherMethodAccount = '' } = destination;
    onChange({ method, account: otherMethodAccount, otherMethodAccount: account });
  }

  return (
    <>
      <ChipRow
        options={METHOD_OPTIONS}
        value={destination.method}
        onChange={changeMethod}
        style={styles.methods}
      />
      {Object.entries(FIELDS_BY_METHOD[destination.method]).map(([field, fieldProps]) => (
        <TextField
          key={field}
          {...fieldProps}
          autoCorrect={false}
          maxLength={MAX_PAYOUT_FIELD_LENGTH}
          value={destination[field] ?? ''}
          error={reasons[field] && getErrorMessage({ reason: reasons[field] })}
          onChangeText={(text) => onChange({ [field]: text })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ methods: { marginHorizontal: -spacing.gutter } });
