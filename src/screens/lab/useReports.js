import { useSelector } from 'react-redux';
import { useCollection } from '../../hooks/useCollection';
import { selectReports } from '../../redux/slices/analysisSlice';
import { labReports } from '../../storage/collections/lab';

export const useReports = () => ({
  ...useCollection(labReports),
  records: useSelector(selectReports),
});

export const useReport = reportId =>
  useReports().records.find(({ id }) => id === reportId);
