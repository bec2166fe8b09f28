/** Reins' own credentials and the relay's settings, which share a process under `reins start`. */
const REINS_SECRET = /^(REINS_(RUN_TOKEN|PUSH_URL|.*(KEY|SECRET|TOKEN))|SMTP_URL|DATABASE_URL)$/

const MODEL_KEY =
  /(^|_)API_KEY$|^(ANTHROPIC_AUTH|CLAUDE_CODE_OAUTH|HF|HUGGING_FACE_HUB)_TOKEN$|^AWS_BEARER_TOKEN_BEDROCK$/i

/**
 * The environment for a process of an agent. `keyVariables` are those that definitions name as
 * holding a model key.
 */
export function withoutSecrets(
  env: NodeJS.ProcessEnv,
  keyVariables: string[],
  keepModelKeys = false,
): NodeJS.ProcessEnv {
  const isModelKey = (name: string) => MODEL_KEY.test(name) || keyVariables.includes(name)
  const isSecret = (name: string) => REINS_SECRET.test(name) || (!keepModelKeys && isModelKey(name))
  return Object.fromEntries(Object.entries(env).filter(([name]) => !isSecret(name)))
}
