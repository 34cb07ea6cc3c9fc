export { AchievementsScreen } from './achievements-screen';
export { CelebrationHost } from './celebration/celebration-host';
export { RecentBadgesCard } from './badges/recent-badges-card';
