export const TOKEN_KINDS = ["app", "category", "webDomain"] as const;
export type TokenKind = (typeof TOKEN_KINDS)[number];

/** Opaque Screen Time tokens. Only the system can turn one into a name and an icon. */
export interface TokenSelection {
  appTokens: string[];
  categoryTokens: string[];
  webDomainTokens: string[];
}

export interface RestrictedItem {
  kind: TokenKind;
  token: string;
}

export interface RestrictionSet extends TokenSelection {
  /** False once authorization has been revoked, which invalidates every token. */
  isActive: boolean;
  updatedAt: string;
}
