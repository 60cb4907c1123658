import { analysisSchema } from '@neven/domain/records/analysis';
import { errorSchema } from '@neven/domain/records/error';
import { z } from 'zod';

const refusalSchema = errorSchema.extend({
  page: z.int().nullable().catch(null),
});

/** Resolves to `{analysis}`, or to `{error, errorPage}` with the server's code or `unreachable`. */
export const requestAnalysis = async (
  { labFiles, apiUrl },
  { language, pass, ...upload },
) => {
  const response = await labFiles
    .upload({
      url: `${apiUrl}/lab/analyse?lang=${language}`,
      headers: { Authorization: `Bearer ${pass}` },
      field: 'pages',
      ...upload,
    })
    .catch(() => null);
  if (!response) {
    return { error: 'unreachable' };
  }
  try {
    const body = JSON.parse(response.text);
    if (response.status === 200) {
      return { analysis: analysisSchema.parse(body) };
    }
    const { code, page } = refusalSchema.parse(body);
    return { error: code, errorPage: page };
  } catch {
    return { error: 'malformed' };
  }
};
