import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';

export const KIND_PRESENTATION = {
  image: {
    icon: Images,
    name: 'Image',
    limit: '1–10 photos',
    prompt: 'Share your photos',
    description: 'Choose up to 10. You can crop them next.',
  },
  short_video: {
    icon: Clapperboard,
    name: 'Short Video',
    limit: 'Up to 3 min',
    prompt: 'Share a short video',
    description: 'Vertical, up to 3 minutes. You can trim it next.',
  },
  long_video: {
    icon: MonitorPlay,
    name: 'Long Video',
    limit: 'Up to 2 hours',
    prompt: 'Share a long video',
    description: 'Any shape, up to 2 hours. You can trim it next.',
  },
  story: {
    icon: CircleFadingPlus,
    name: 'Story',
    limit: 'Photo or 60\u00a0s video',
    prompt: 'Add to your story',
    description: 'A photo, or a video of up to 60 seconds. It’s gone after 24 hours.',
  },
  audio: {
    icon: AudioLines,
    name: 'Audio',
    limit: 'Up to 60 min',
    prompt: 'Share something to listen to',
    description: 'Up to 60 minutes. You can trim it and add a cover next.',
  },
};
