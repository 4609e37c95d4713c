import { Notice } from '../components/Notice';

/** Why a purchase was refused, and what to do about it. */
export function Shortfall({ missing }) {
  return (
    <Notice tone="danger">
      {`You need ${missing} more lekë. Earn them with stars, quests and the daily plan.`}
    </Notice>
  );
}
