import { Header } from '../../../shared/components/Header';

export const FriendsHeader = (props) => (
  <Header caption="Learn together" title="Friends" {...props} />
);
