import { useRoute } from '@react-navigation/native';
import { Screen } from '../components/Screen';

export function PendingScreen() {
  return <Screen title={useRoute().name}>{null}</Screen>;
}
