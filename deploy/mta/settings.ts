type SettingName = 'RECEIVE_MAIL_URL' | 'INBOUND_MAIL_SECRET' | 'RSPAMD_URL';

export function requireSetting(name: SettingName): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is missing from mta.env`);
  return value;
}
