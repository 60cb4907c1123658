import StepBack from '../components/StepBack';
import Paywall from './Paywall';
import { useEntitlement } from './useEntitlement';

const PaywallScreen = () =>
  useEntitlement().isActive ? <StepBack /> : <Paywall />;

export default PaywallScreen;
