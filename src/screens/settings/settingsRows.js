import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Gavel from 'lucide-react-native/icons/gavel';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';

// A row opens either `route` or the configured `link`.
export const STAFF_ROWS = [
  {
    icon: Gavel,
    title: 'Moderation',
    subtitle: 'Reports, appeals and the audit log',
    route: 'Moderation',
  },
  {
    icon: Banknote,
    title: 'Payout review',
    subtitle: 'Pay or reject requests',
    route: 'PayoutReview',
  },
];

export const ACTIVITY_ROWS = [
  { icon: Bookmark, title: 'Saved posts', route: 'SavedPosts' },
  { icon: UserPlus, title: 'Find friends', route: 'FindFriends' },
  { icon: Bell, title: 'Notifications', route: 'NotificationPreferences' },
  { icon: Gauge, title: 'Data saver', route: 'DataSaver' },
];

export const MONEY_ROWS = [
  {
    icon: ChartColumn,
    tone: 'earnings',
    title: 'Creator Dashboard',
    subtitle: 'Your price, earnings and payouts',
    route: 'Dashboard',
  },
  {
    icon: Wallet,
    tone: 'credit',
    title: 'Wallet',
    subtitle: 'Your loves and purchases',
    route: 'Wallet',
  },
  {
    icon: Star,
    tone: 'credit',
    title: 'Manage subscriptions',
    subtitle: 'Renewal dates and how to cancel',
    route: 'Subscriptions',
  },
];

export const SAFETY_ROWS = [
  { icon: Ban, title: 'Blocked accounts', route: 'BlockedUsers' },
  {
    icon: MessageSquareOff,
    title: 'Hidden words',
    subtitle: 'Filter comments and chat on your content',
    route: 'HiddenWords',
  },
  {
    icon: ShieldCheck,
    title: 'Account status',
    subtitle: 'Removals and appeals',
    route: 'AccountStatus',
  },
  { icon: BookOpen, title: 'Community guidelines', route: 'CommunityGuidelines' },
];

export const ABOUT_ROWS = [
  { icon: LifeBuoy, tone: 'neutral', title: 'Help and support', link: 'support' },
  { icon: FileText, tone: 'neutral', title: 'Terms of service', link: 'terms' },
  { icon: Lock, tone: 'neutral', title: 'Privacy policy', link: 'privacy' },
  { icon: Camera, tone: 'neutral', title: 'Credits', route: 'Credits' },
];
