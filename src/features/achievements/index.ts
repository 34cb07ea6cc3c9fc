export { AchievementsScreen } from './achievements-screen';
export { BadgeCelebrationHost } from './badges/badge-celebration-host';
export { RecentBadgesCard } from './badges/recent-badges-card';
