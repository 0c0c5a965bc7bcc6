// The community's routes, and the button at the right of each tab's header.
import { ProfileButton } from '../components/ProfileButton';
import { ChallengeCreateScreen } from '../screens/ChallengeCreateScreen';
import { ChallengeDetailScreen } from '../screens/ChallengeDetailScreen';
import { ChallengesScreen } from '../screens/ChallengesScreen';
import { DrawingDetailScreen } from '../screens/DrawingDetailScreen';
import { DrawingEditScreen } from '../screens/DrawingEditScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { ForumScreen } from '../screens/ForumScreen';
import { ProfileEditScreen } from '../screens/ProfileEditScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { PublishScreen } from '../screens/PublishScreen';
import { ReportCreateScreen } from '../screens/ReportCreateScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SelfieScreen } from '../screens/SelfieScreen';
import { ThreadCreateScreen } from '../screens/ThreadCreateScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { forMembers } from './forMembers';

const tab = (name, screen, reason) => ({ name, tab: true, component: forMembers(screen, reason) });

const page = (name, screen, title, reason = 'Sign in to see this') => ({
  name,
  component: forMembers(screen, reason),
  options: { title },
});

export const communityRoutes = [
  tab('Feed', FeedScreen, 'Sign in to see your feed'),
  tab('Search', SearchScreen, 'Sign in to find drawings and artists'),
  tab('Challenges', ChallengesScreen, 'Sign in to take part in challenges'),
  tab('Forum', ForumScreen, 'Sign in to join the forum'),
  page('Publish', PublishScreen, 'Publish', 'Sign in to publish'),
  page('DrawingDetail', DrawingDetailScreen, 'Drawing'),
  page('DrawingEdit', DrawingEditScreen, 'Edit drawing'),
  page('Profile', ProfileScreen, 'Profile'),
  page('ProfileEdit', ProfileEditScreen, 'Edit profile'),
  page('ChallengeDetail', ChallengeDetailScreen, 'Challenge'),
  page('ChallengeCreate', ChallengeCreateScreen, 'New challenge'),
  page('Selfie', SelfieScreen, 'Take a selfie'),
  page('Thread', ThreadScreen, 'Thread'),
  page('ThreadCreate', ThreadCreateScreen, 'New thread'),
  page('ReportCreate', ReportCreateScreen, 'Report'),
  page('Reports', ReportsScreen, 'Reports queue'),
];

export const renderHeaderAvatar = () => <ProfileButton />;
