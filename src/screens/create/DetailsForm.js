import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { AltTextFields } from '../../components/publishing/AltTextFields';
import { CaptionField } from '../../components/publishing/CaptionField';
import { SchedulePicker } from '../../components/publishing/SchedulePicker';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useOwnProfile } from '../../hooks/useAccount';
import { formatCents, formatDateTime } from '../../utils/format';

/** `altTexts` has one entry for each photo. `renderThumbnail(index)` draws a photo, or at 0 the cover. */
export function DetailsForm({
  details,
  altTexts,
  errors,
  now,
  renderThumbnail,
  onChange,
  onChangeAltText,
}) {
  const navigation = useNavigation();
  const { subPriceCents, interests } = useOwnProfile();
  const { caption, access, areCommentsEnabled, scheduledAt } = details;
  const defaultTime = dayjs(now).add(2, 'hour').startOf('hour').valueOf();

  return (
    <>
      <CaptionField
        caption={caption}
        error={errors.caption}
        suggestedTags={interests}
        thumbnail={renderThumbnail(0)}
        onChange={(text) => onChange({ caption: text })}
      />
      {altTexts.length > 0 && (
        <AltTextFields
          altTexts={altTexts}
          renderThumbnail={renderThumbnail}
          onChange={onChangeAltText}
        />
      )}
      {errors.altTexts && <Notice tone="danger" message={errors.altTexts} />}
      <Section title="Audience">
        <SwitchRow
          icon={Lock}
          tone="credit"
          title="Exclusive"
          subtitle={describeAccess(access, subPriceCents)}
          value={access === 'exclusive'}
          isDisabled={!subPriceCents}
          onChange={(isExclusive) => onChange({ access: isExclusive ? 'exclusive' : 'free' })}
        />
        {!subPriceCents && (
          <Button
            label="Set your price"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('PriceEditor')}
          />
        )}
        <SwitchRow
          icon={MessageCircle}
          title="Allow comments"
          value={areCommentsEnabled}
          onChange={(value) => onChange({ areCommentsEnabled: value })}
        />
      </Section>
      <Section title="When">
        <SwitchRow
          icon={CalendarClock}
          title="Post later"
          subtitle={scheduledAt ? formatDateTime(scheduledAt) : 'Choose a day and time'}
          value={Boolean(scheduledAt)}
          onChange={(isScheduled) => onChange({ scheduledAt: isScheduled ? defaultTime : null })}
        />
        {Boolean(scheduledAt) && (
          <SchedulePicker
            value={scheduledAt}
            now={now}
            onChange={(time) => onChange({ scheduledAt: time })}
          />
        )}
        {errors.scheduledAt && <Notice tone="danger" message={errors.scheduledAt} />}
      </Section>
    </>
  );
}

function describeAccess(access, subPriceCents) {
  if (!subPriceCents) return 'Free for everyone. Set a subscription price to post exclusives.';
  if (access === 'free') return 'Off: this post is free for everyone.';
  return `Subscribers only, at ${formatCents(subPriceCents)} a month. The caption stays public.`;
}
