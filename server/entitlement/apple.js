import {
  AppStoreServerAPIClient,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { APP_ID, SUBSCRIPTION_ID } from '@neven/domain/records/entitlement';
import { invalidReceipt } from './refusals.js';

// App Review buys in the sandbox, against the production server.
// Never add Xcode or local testing: there the verifier skips the signature.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/** A signed transaction outlives a refund and knows of no renewal, so Apple is asked for the latest. */
const askForLatest = async ({ verifier, api }, { originalTransactionId }) => {
  const { data = [] } = await api.getAllSubscriptionStatuses(
    originalTransactionId,
  );
  const latest = data
    .flatMap(group => group.lastTransactions ?? [])
    .find(item => item.originalTransactionId === originalTransactionId);
  if (!latest) {
    throw invalidReceipt();
  }
  const transaction = await verifier.verifyAndDecodeTransaction(
    latest.signedTransactionInfo,
  );
  if (latest.status === Status.BILLING_GRACE_PERIOD) {
    const renewal = await verifier.verifyAndDecodeRenewalInfo(
      latest.signedRenewalInfo,
    );
    return {
      isInForce: true,
      isTrial: false,
      endsAt: renewal.gracePeriodExpiresDate,
    };
  }
  return {
    isInForce: latest.status === Status.ACTIVE,
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    endsAt: transaction.revocationDate ?? transaction.expiresDate,
  };
};

export const createAppleChecker = (
  { rootCertificates, appAppleId, key, keyId, issuerId },
  ApiClient = AppStoreServerAPIClient,
) => {
  const environments = ENVIRONMENTS.map(name => ({
    // No revocation look-up, since what counts is fetched from Apple itself.
    verifier: new SignedDataVerifier(
      rootCertificates,
      false,
      name,
      APP_ID,
      appAppleId,
    ),
    api: new ApiClient(key, keyId, issuerId, APP_ID, name),
  }));

  return async signedTransaction => {
    const { environment, transaction } = await Promise.any(
      environments.map(async candidate => ({
        environment: candidate,
        transaction:
          await candidate.verifier.verifyAndDecodeTransaction(
            signedTransaction,
          ),
      })),
    ).catch(() => {
      throw invalidReceipt();
    });
    if (transaction.productId !== SUBSCRIPTION_ID) {
      throw invalidReceipt();
    }
    return askForLatest(environment, transaction);
  };
};
