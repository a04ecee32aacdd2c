import { z } from 'zod';

import { idSchema, instantSchema, nameSchema } from '../common/index.ts';

/** The 1,023 bytes that WebAuthn allows, as base64url. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;
const MAX_BINARY_FIELD_LENGTH = 16_384;

const binaryFieldSchema = z
  .string()
  .max(MAX_BINARY_FIELD_LENGTH)
  .regex(/^[\w-]+$/, 'The passkey data is not valid.');
const credentialIdSchema = binaryFieldSchema.max(MAX_CREDENTIAL_ID_LENGTH);
const credentialTypeSchema = z.literal('public-key');

/** The subset of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` in use. */
export const passkeyCreationOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(
    z.object({ type: credentialTypeSchema, alg: z.number() })
  ),
  excludeCredentials: z.array(
    z.object({ type: credentialTypeSchema, id: z.string() })
  ),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
});
export type PasskeyCreationOptions = z.infer<
  typeof passkeyCreationOptionsSchema
>;

/** The subset of WebAuthn's `PublicKeyCredentialRequestOptionsJSON` in use. */
export const passkeyRequestOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rpId: z.string(),
  userVerification: z.literal('required'),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: credentialTypeSchema,
});

const passkeyAttestationSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: binaryFieldSchema,
    attestationObject: binaryFieldSchema,
  }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: binaryFieldSchema,
    authenticatorData: binaryFieldSchema,
    signature: binaryFieldSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const createPasskeySchema = z.object({
  name: nameSchema,
  attestation: passkeyAttestationSchema,
});
export type CreatePasskey = z.infer<typeof createPasskeySchema>;

export const passkeySchema = z.object({
  id: idSchema,
  /** The device that created the passkey. */
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
