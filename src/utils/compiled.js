import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A schema, compiled on first use. With no JIT, that checks a long list several times sooner. */
export const compiled = weakMapMemoize(schema => z.compile(schema));
