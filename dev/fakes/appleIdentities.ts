interface FakeAppleIdentity {
  sub: string;
  email: string;
  fullName: string | null;
}

/** Has no account until its first sign-in. */
export const NEW_APPLE_IDENTITY: FakeAppleIdentity = {
  sub: 'apple-new-user',
  email: 'new@privaterelay.example',
  fullName: 'Tamara Bélizaire',
};

/** The seeded account that is asked for the "Update your account" step. */
export const LEGACY_APPLE_IDENTITY: FakeAppleIdentity = {
  sub: 'apple-legacy-user',
  email: 'legacy@privaterelay.example',
  fullName: null,
};
