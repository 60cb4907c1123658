import { flagOf } from '@neven/domain/lab/flag';
import { blankMarker } from '@neven/domain/labReports/markerForm';
import { labReportSchema } from '@neven/domain/records/labReport';

const HAEMOGLOBIN = {
  code: 'haemoglobin',
  name: 'Хемоглобин',
  value: 135,
  unit: 'g/L',
  refLow: 120,
  refHigh: 160,
};

/** A confirmed haemoglobin of 135 g/L, but for `changes`. */
export const markerWith = changes => ({
  ...blankMarker('marker', 'report'),
  ...HAEMOGLOBIN,
  flag: flagOf({ ...HAEMOGLOBIN, ...changes }),
  page: 1,
  needsCheck: false,
  editedByUser: false,
  ...changes,
});

/** The owner's finished report. Each of `markers` is what `markerWith` takes. */
export const reportOf = (testDate, markers, changes) =>
  labReportSchema.parse({
    id: `report-${testDate}`,
    memberId: null,
    testDate,
    source: 'pdf',
    pageCount: 1,
    files: ['page.pdf'],
    status: 'done',
    error: null,
    errorPage: null,
    markers: markers.map(markerWith),
    createdAt: '2027-01-01T08:00:00.000Z',
    updatedAt: '2027-01-01T08:00:00.000Z',
    ...changes,
  });
