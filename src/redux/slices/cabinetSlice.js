import { MOST_QUANTITY, stepQuantity } from '@neven/domain/cabinet/item';
import {
  notificationsOf,
  planReminders,
  unscheduled,
} from '@neven/domain/cabinet/reminders';
import { createSlice } from '@reduxjs/toolkit';
import { cabinetItems } from '../../storage/collections/cabinet';
import { reminderContent } from '../../utils/reminderContent';
import { sliceOf } from '../collectionSlice';
import { allSlices } from '../rootReducer';

const items = sliceOf(cabinetItems);

const scheduler = createSlice({
  name: 'scheduler',
  initialState: { problem: null },
  reducers: { checked: (state, { payload }) => ({ problem: payload }) },
}).injectInto(allSlices);

/** Why reminders won't arrive: `refused`, `failed` or null. */
export const selectReminderProblem = state =>
  scheduler.selectSlice(state).problem;

// Edits and reminders both rewrite items, so they take turns.
const inTurn = items.changing;

const wordingOf = ({ title, body, itemIds }) =>
  JSON.stringify([title, body, itemIds]);

/** Makes the scheduler hold exactly what the stored items say. */
const updateScheduler =
  pending =>
  async (dispatch, getState, { reminders }) => {
    const wanted = notificationsOf(items.selectAll(getState()));
    const pendingById = new Map(pending.map(one => [one.id, one]));
    try {
      for (const { id } of pending) {
        if (!wanted.some(notification => notification.id === id)) {
          await reminders.cancel(id);
        }
      }
      for (const notification of wanted) {
        const { id, time } = notification;
        const content = reminderContent(notification);
        const present = pendingById.get(id);
        if (
          present
            ? wordingOf(present) !== wordingOf(content)
            : time > Date.now()
        ) {
          // One that is running late can only be rewritten for a moment from now.
          await reminders.schedule(
            id,
            new Date(Math.max(time, Date.now() + 5000)),
            content,
          );
          pendingById.set(id, content);
        }
      }
    } catch (error) {
      // Left as scheduled, these would later pass for delivered.
      const missed = wanted
        .filter(({ id }) => !pendingById.has(id))
        .flatMap(notification => notification.items);
      await dispatch(items.save(...missed.map(item => unscheduled(item))));
      throw error;
    }
  };

/** Stores `edited`, if given, in one write with every reminder's state. Rejects only if that item is not stored. */
const commit =
  edited =>
  async (dispatch, getState, { reminders }) => {
    const stored = items.selectEntities(getState());
    const all = Object.values(
      edited ? { ...stored, [edited.id]: edited } : stored,
    );
    const [isAllowed, pending] = await Promise.all([
      reminders.isAllowed({ mayAsk: false }),
      reminders.listPending(),
    ]).catch(() => []);

    const planned = pending
      ? planReminders(all, {
          now: Date.now(),
          pendingIds: pending.map(({ id }) => id),
          isAllowed,
        })
      : all;
    const changed = planned.filter(item => item !== stored[item.id]);
    let problem = pending ? null : 'failed';
    if (changed.length > 0) {
      await dispatch(items.save(...changed)).catch(error => {
        if (edited) {
          throw error;
        }
        problem = 'failed';
      });
    }
    if (pending) {
      await dispatch(updateScheduler(pending)).catch(() => {
        problem = 'failed';
      });
    }
    dispatch(
      scheduler.actions.checked(isAllowed === false ? 'refused' : problem),
    );
  };

/** Never rejects. While the cabinet can't be read, what is scheduled stays as it is. */
export const reconcileReminders = () => dispatch =>
  dispatch(inTurn(commit())).catch(() => {});

/** Adds an item, or changes the given fields of the one with that `id`. */
export const saveItem = fields =>
  inTurn((dispatch, getState) => {
    const updatedAt = new Date().toISOString();
    const before = items.selectById(getState(), fields.id) ?? {
      createdAt: updatedAt,
      notificationId: null,
      reminder: null,
    };
    return dispatch(commit({ ...before, ...fields, updatedAt }));
  });

/** A step past either end of the allowed range changes nothing. */
export const changeQuantity = (id, step) =>
  inTurn(async (dispatch, getState) => {
    const item = items.selectById(getState(), id);
    const quantity = item && stepQuantity(item.quantity, step);
    if (quantity > 0 && quantity <= MOST_QUANTITY) {
      await dispatch(
        items.save({ ...item, quantity, updatedAt: new Date().toISOString() }),
      );
    }
  });

/** Resolves to the item as it was, which `saveItem` can bring back. */
export const deleteItem = id =>
  inTurn(async (dispatch, getState) => {
    const item = items.selectById(getState(), id);
    await dispatch(items.remove(id));
    await dispatch(commit());
    return item;
  });
