import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Entitlement } from '../services/billing/billing';

export const storedEntitlementSchema = z
  .object({ pro: z.boolean(), productId: z.string(), verifiedAt: z.string() })
  .nullable()
  .catch(null);

/** The last entitlement that the platform store confirmed, or null before the first one. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: null as Entitlement | null,
  reducers: { entitlementChanged: (_state, action: PayloadAction<Entitlement | null>) => action.payload },
  selectors: { selectIsPro: (state) => state?.pro === true },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectIsPro } = entitlementSlice.selectors;
