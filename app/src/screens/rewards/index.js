export { LeaderboardScreen } from './LeaderboardScreen';
export { PointsHistoryScreen } from './PointsHistoryScreen';
export { RedemptionsScreen } from './RedemptionsScreen';
export { RewardsScreen } from './RewardsScreen';
