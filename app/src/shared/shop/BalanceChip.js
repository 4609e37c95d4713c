import { useSelector } from 'react-redux';
import { Chip } from '../components/Chip';
import { selectBalance } from '../store';

/** The learner's lekë. Takes the props of `Chip`. */
export function BalanceChip(props) {
  const balance = useSelector(selectBalance);
  return <Chip icon="ellipse" iconColor="gold" label={`${balance} lekë`} {...props} />;
}
