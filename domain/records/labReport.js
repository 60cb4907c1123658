import { z } from 'zod';
import { MOST_PAGES } from '../lab/limits.js';
import { analysedMarkerSchema } from './analysis.js';

const labMarkerSchema = analysedMarkerSchema.extend({
  id: z.string(),
  reportId: z.string(),
  // Null for a marker that the user added.
  page: analysedMarkerSchema.shape.page.nullable(),
  editedByUser: z.boolean(),
});

/** A report holds its markers, so that the two are saved, restored and deleted as one. */
export const labReportSchema = z.object({
  id: z.string(),
  memberId: z.string().nullable(),
  testDate: z.iso.date().nullable(),
  source: z.enum(['photo', 'pdf']),
  pageCount: z.int().min(1).max(MOST_PAGES),
  // Bare names, so that a record from a backup can't point outside the pages' folder.
  files: z.array(z.string().regex(/^[\w-]+\.(jpg|pdf)$/)).max(MOST_PAGES),
  status: z.enum(['draft', 'uploading', 'processing', 'done', 'failed']),
  error: z.string().nullable(),
  errorPage: z.int().nullable(),
  markers: z.array(labMarkerSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
