import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { postcodeSchema } from '../../core/validation/account.js';

export const postcodeResolver = zodResolver(z.object({ postcode: postcodeSchema }));

/** The props of a TextField that takes a postcode. */
export const POSTCODE_FIELD = {
  name: 'postcode',
  label: 'Postcode',
  autoComplete: 'postal-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
};
