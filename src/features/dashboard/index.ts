export { DashboardScreen } from './dog-dashboard/dashboard-screen';
export { DogListScreen } from './dog-list/dog-list-screen';
