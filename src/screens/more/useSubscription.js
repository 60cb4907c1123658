import { useSelector } from 'react-redux';
import { selectSubscription } from '../../api/newsletter';
import { useCollection } from '../../hooks/useCollection';
import { newsletterSubscriptions } from '../../storage/collections/newsletter';

/** The stored collection's `status` and `retry`, this phone's `subscription`, and whether the server holds its address. */
export const useSubscription = () => {
  const { status, retry } = useCollection(newsletterSubscriptions);
  const subscription = useSelector(selectSubscription);
  const isActive =
    Boolean(subscription) && subscription.status !== 'unsubscribed';
  return { status, retry, subscription, isActive };
};
