import { TARGET_NOUNS } from '../../functions/common/moderation';
import { capitalizeWord } from './format';

export const DELETED_USER = { displayName: 'Deleted account' };

export function describeTarget({ targetType, postKind }) {
  return capitalizeWord(postKind?.replace('_', ' ') ?? TARGET_NOUNS[targetType]);
}

/** Returns the words that staff see for a sanction: its button, its effect, its result and its undoing. */
export function getSanctionLabels({ type, targetType }) {
  if (type === 'suspension') {
    return {
      action: 'Suspend account',
      effect:
        'They lose access at once and any live room ends. Their posts stay unless you remove them.',
      result: 'Account suspended',
      reversal: 'Lift suspension',
    };
  }
  if (type === 'sessionEnd') {
    return {
      action: 'End live room',
      effect: 'The room ends for everyone in it. They can start another one.',
      result: 'Live room ended',
      reversal: 'Clear from record',
    };
  }
  const noun = targetType === 'user' ? 'profile details' : TARGET_NOUNS[targetType];
  return {
    action: `Remove ${noun}`,
    effect:
      targetType === 'user'
        ? 'Their name, bio and photo are cleared. The photo can’t be restored.'
        : 'It disappears for everyone. You can restore it later.',
    result: `${capitalizeWord(noun)} removed`,
    reversal: `Restore ${noun}`,
  };
}
