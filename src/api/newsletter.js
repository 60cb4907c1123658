import {
  newsletterRequestSchema,
  newsletterStatusSchema,
} from '@neven/domain/records/newsletter';
import i18n from '../locales';
import { sliceOf } from '../redux/collectionSlice';
import { newsletterSubscriptions } from '../storage/collections/newsletter';
import { backend } from './backend';

const slice = sliceOf(newsletterSubscriptions);
const OWN_ID = 'own';

export const selectSubscription = state => slice.selectById(state, OWN_ID);

/** Posts its argument, and stores the subscription that `recordFor` makes of the answer, if any. */
const storedPost = (url, schema, recordFor) => ({
  queryFn: async (data, { dispatch, getState }, options, send) => {
    const headers = { 'accept-language': i18n.language };
    const answer = await send({ method: 'post', url, data, headers, schema });
    const record =
      answer.data &&
      recordFor({ ...data, ...answer.data }, selectSubscription(getState()));
    if (!record) {
      return answer;
    }
    return dispatch(
      slice.save({
        ...record,
        id: OWN_ID,
        updatedAt: new Date().toISOString(),
      }),
    ).then(
      () => answer,
      () => ({ error: { kind: 'storage' } }),
    );
  },
});

const stageOf = ({ status }) =>
  newsletterStatusSchema.shape.status.options.indexOf(status);

// A request only moves on, from pending to unsubscribed, so a late answer never takes it back.
const statusPost = url =>
  storedPost(
    url,
    newsletterStatusSchema,
    (told, stored) =>
      told.token === stored?.token &&
      stageOf(told) > stageOf(stored) && { ...stored, ...told },
  );

export const { subscribe, checkSubscription, resendConfirmation, unsubscribe } =
  backend.injectEndpoints({
    endpoints: build => ({
      subscribe: build.mutation(
        storedPost('/newsletter', newsletterRequestSchema, told => told),
      ),
      checkSubscription: build.query(statusPost('/newsletter/status')),
      resendConfirmation: build.mutation(statusPost('/newsletter/resend')),
      unsubscribe: build.mutation(statusPost('/newsletter/unsubscribe')),
    }),
  }).endpoints;
