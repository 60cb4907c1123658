import { useOpenStatus } from '../../hooks/useOpenStatus';
import Badge from '../Badge';

/** Says what comes next. On a holiday it adds a second badge, so put it in a row that wraps. */
const OpenBadge = ({ pharmacy }) => {
  const { title, tone, holidayNote } = useOpenStatus(pharmacy);
  return (
    <>
      <Badge tone={tone} title={title} />
      {holidayNote && <Badge tone="caution" title={holidayNote} />}
    </>
  );
};

export default OpenBadge;
