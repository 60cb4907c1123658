/** What to tell the user when a newsletter call fails. The server words its own refusals. */
export const describeProblem = (t, { kind, status, message }) => {
  if (kind === 'refused' && message) {
    return message;
  }
  if (kind === 'storage') {
    return t('common.saveFailed');
  }
  return status === 503
    ? t('more.newsletter.unavailable')
    : t('more.newsletter.failed');
};
