import { zodResolver } from '@hookform/resolvers/zod';
import { subscribeSchema } from '@neven/domain/records/newsletter';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../api/backend';
import { subscribe } from '../../../api/newsletter';
import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import FormField from '../../../components/form/FormField';
import Typography from '../../../components/Typography';
import { describeProblem } from '../newsletterProblem';

const SubscribeForm = () => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const [send, { error, isLoading }] = subscribe.useMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(subscribeSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(values => isOnline && !isLoading && send(values));

  return (
    <>
      <Typography kind="detail">{t('more.newsletter.pitch')}</Typography>
      <FormField
        control={control}
        name="email"
        label={t('more.newsletter.email')}
        hint={isOnline ? null : t('more.newsletter.offline')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={300}
        onSubmitEditing={submit}
      />
      {error && (
        <Banner
          tone="bad"
          icon="alert-circle-outline"
          title={describeProblem(t, error)}
        />
      )}
      <ActionButton
        title={t('more.newsletter.subscribe')}
        disabled={!isOnline}
        isBusy={isLoading}
        onPress={submit}
      />
    </>
  );
};

export default SubscribeForm;
