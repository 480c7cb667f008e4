import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {selectUserId} from '../../base/api/sessionSlice';
import {useServices} from '../../base/ServicesContext';
import {redeemReceipts} from './billing';

/** Redeems a purchase that was paid but not confirmed: at sign-in, and whenever the app refreshes its queries. */
export function useUnfinishedPurchases() {
  const services = useServices();
  const {billing} = services.platform;
  const userId = useSelector(selectUserId);
  useQuery({
    queryKey: ['unfinishedPurchases', userId],
    async queryFn() {
      const receipts = await billing.listUnfinishedReceipts();
      await redeemReceipts(services, receipts);
      return receipts.length;
    },
    enabled: billing.isAvailable && userId !== null,
  });
}
