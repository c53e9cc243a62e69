/** Who runs this server, for `saleNotice`. Any detail may be unset. */
export const operatorOf = settings => ({
  name: settings.operatorName,
  representative: settings.operatorRepresentative,
  registrationNumber: settings.operatorRegistrationNumber,
  mailOrderNumber: settings.operatorMailOrderNumber,
  email: settings.operatorEmail,
  phone: settings.operatorPhone,
  address: settings.operatorAddress,
});
