import { useNavigation } from '@react-navigation/native';
import { splitCaption } from '../../utils/caption';
import { AppText } from '../AppText';

/** Shows a caption as text, with its hashtags and @handles as links. */
export function Caption({ text, linkColor = 'accent', ...textProps }) {
  const navigation = useNavigation();
  if (!text) return null;

  function openLink({ tag, handle }) {
    if (tag) navigation.push('Hashtag', { tag });
    else navigation.push('Profile', { handle });
  }

  return (
    <AppText {...textProps}>
      {splitCaption(text).map((segment) =>
        segment.tag || segment.handle ? (
          <AppText
            key={segment.start}
            role="link"
            weight="bold"
            color={linkColor}
            onPress={() => openLink(segment)}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
