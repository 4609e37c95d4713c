export { UnitScreen as default } from '../../features/unit/screens/UnitScreen';
