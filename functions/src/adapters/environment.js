export function requireVariable(env, name) {
  if (!env[name]) throw new Error(`environment variable ${name} is required and is not set`);
  return env[name];
}
