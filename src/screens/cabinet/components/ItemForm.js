import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { formValuesOf, itemFormSchema } from '@neven/domain/cabinet/item';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ActionButton from '../../../components/ActionButton';
import FormField from '../../../components/form/FormField';
import GlyphButton from '../../../components/GlyphButton';
import MemberPicker from '../../../components/household/MemberPicker';
import QuestionDialog from '../../../components/modals/QuestionDialog';
import ScreenFrame from '../../../components/ScreenFrame';
import { reportingFailure, showToast } from '../../../components/ToastHost';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import {
  reconcileReminders,
  saveItem,
} from '../../../redux/slices/cabinetSlice';
import { useServices } from '../../../services/context';
import AddToListButton from '../../lists/components/AddToListButton';
import { findReplacement } from '../findReplacement';
import { usePackScan } from '../usePackScan';
import { useToday } from '../useToday';
import DeleteDialog from './DeleteDialog';
import MedicineField from './MedicineField';
import OpenedFields from './OpenedFields';
import QuantityFields from './QuantityFields';
import ReminderFields from './ReminderFields';
import ScanPanel from './ScanPanel';

/** Edits `item`, or adds one that starts from `draft`. */
const ItemForm = ({ item, draft = {}, scans = false }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { reminders } = useServices();
  const today = useToday();
  const [id] = useState(() => item?.id ?? nanoid());
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit, setValue, getValues, formState } = useForm({
    resolver: zodResolver(itemFormSchema(today)),
    defaultValues: formValuesOf(item ?? draft, today, format.number),
  });
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty);

  const fill = fields => {
    const values = formValuesOf(fields, today, format.number);
    Object.keys(fields).forEach(name =>
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true }),
    );
  };
  const scan = usePackScan({
    startsOpen: scans,
    fill,
    getLabel: () => getValues('label'),
  });

  const leave = () => {
    allowLeaving();
    navigation.goBack();
  };

  const save = handleSubmit(async fields => {
    if (!(await reportingFailure(dispatch(saveItem({ id, ...fields }))))) {
      return;
    }
    scan.remember(fields);
    showToast(t('cabinet.form.saved'));
    leave();
    if (fields.remind) {
      // Asked only now, so that the item is safe whatever the answer.
      const reconcile = () => dispatch(reconcileReminders());
      reminders.isAllowed({ mayAsk: true }).then(reconcile, reconcile);
    }
  });

  return (
    <ScreenFrame
      scrolls
      title={item ? t('cabinet.item') : t('cabinet.newItem')}
      actions={
        item && (
          <GlyphButton
            icon="trash-can-outline"
            label={t('cabinet.delete.start')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <ActionButton
          title={t('common.save')}
          isBusy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      {!item && <ScanPanel scan={scan} control={control} fill={fill} />}
      <MedicineField control={control} fill={fill} />
      <QuantityFields control={control} />
      <FormField
        control={control}
        name="expiry"
        label={t('cabinet.form.expiry')}
        hint={t('cabinet.form.expiryHint')}
        inputMode="decimal"
      />
      <OpenedFields control={control} />
      <ReminderFields control={control} />
      <Controller
        control={control}
        name="memberId"
        render={({ field }) => (
          <MemberPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <FormField
        multiline
        control={control}
        name="note"
        label={t('cabinet.form.note')}
      />
      {item && (
        <ActionButton
          look="outlined"
          icon="tag-search-outline"
          title={t('cabinet.replace')}
          onPress={() => findReplacement(navigation, item)}
        />
      )}
      {item?.productId && (
        <AddToListButton
          productId={item.productId}
          title={t('lists.add.fromCabinet')}
        />
      )}
      <QuestionDialog {...question} />
      {isDeleting && (
        <DeleteDialog
          item={item}
          title={t('cabinet.delete.title', { label: item.label })}
          onDeleted={leave}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScreenFrame>
  );
};

export default ItemForm;
