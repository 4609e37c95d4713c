import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectIsOnboarded } from '../../../shared/store';

/** Sends a new learner to Welcome, and anyone else to their path. */
export function EntryScreen() {
  return <Redirect href={useSelector(selectIsOnboarded) ? '/path' : '/welcome'} />;
}
