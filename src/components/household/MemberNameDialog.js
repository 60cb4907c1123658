import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { memberFormSchema } from '@neven/domain/household';
import { nanoid } from 'nanoid/non-secure';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { sliceOf } from '../../redux/collectionSlice';
import { members } from '../../storage/collections/household';
import FormField from '../form/FormField';
import QuestionDialog from '../modals/QuestionDialog';
import { useMembers } from './useMembers';

/** Renames `member`, or adds a person when there is none. `onSaved` gets the id. */
const MemberNameDialog = ({ member, onSaved, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [id] = useState(() => member?.id ?? nanoid());
  const takenNames = useMembers()
    .records.filter(other => other.id !== id && !other.isRemoved)
    .map(({ name }) => name);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(memberFormSchema([t('household.me'), ...takenNames])),
    defaultValues: { name: member?.name ?? '' },
  });

  const save = handleSubmit(({ name }) =>
    dispatch(
      sliceOf(members).save({
        id,
        name,
        isRemoved: false,
        updatedAt: new Date().toISOString(),
      }),
    ).then(
      () => {
        onSaved?.(id);
        onClose();
      },
      // A toast would lie under the dialog.
      () => setError('name', { message: 'common.saveFailed' }),
    ),
  );

  return (
    <QuestionDialog
      isOpen
      title={
        member
          ? t(member.isRemoved ? 'household.bringBack' : 'household.rename')
          : t('household.add')
      }
      confirm={{
        title: t('common.save'),
        isBusy: formState.isSubmitting,
        onPress: save,
      }}
      onCancel={onClose}
    >
      <FormField
        autoFocus
        control={control}
        name="name"
        label={t('household.name')}
        hint={t('household.staysHere')}
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </QuestionDialog>
  );
};

export default MemberNameDialog;
