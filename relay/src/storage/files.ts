export const DATABASE_FILE = "relay.db"
export const AUTHORITY_FILE = "authority.json"
