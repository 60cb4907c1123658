import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Typography from '../../components/Typography';

/** How many records each collection has and, in a restore's preview, how many of them are news. */
const PartRows = ({ parts }) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {parts.map(({ collection: { name }, records, toSave }) => (
        <ListRow
          key={name}
          title={t([`backup.collections.${name}`, 'backup.collections.others'])}
          text={toSave && t('backup.toSave', { count: toSave.length })}
        >
          <Typography kind="strong">{records.length}</Typography>
        </ListRow>
      ))}
    </RowGroup>
  );
};

export default PartRows;
