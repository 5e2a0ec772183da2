const SINGAPORE = { countryCode: 'SG', timeZone: 'Asia/Singapore' };

export default async function addCompanies(world) {
  const { foundCompany } = world;
  world.owner = await foundCompany('owner', 'Purchaser', {
    companyName: 'Nordkapp Shipping',
    roles: ['owner'],
    countryCode: 'NO',
    timeZone: 'Europe/Oslo',
    address: 'Strandkaien 18\n5013 Bergen',
    taxNumber: 'NO 000 000 000 MVA',
    rates: { EUR: '1.10', SGD: '0.75' },
  });
  world.straits = await foundCompany('chandler', 'Chandler', {
    ...SINGAPORE,
    companyName: 'Straits Marine Supply',
    roles: ['supplier'],
    supplyPorts: ['SGSIN', 'MYPKG', 'MYTPP', 'AEFJR', 'KRPUS'],
    address: '40 Penjuru Lane\nSingapore 609216',
    taxNumber: 'GST 00-0000000-0',
    bankDetails: 'Example Bank, Singapore\nAccount 000-000000-0',
  });
  world.maas = await foundCompany('chandler2', 'Salesdesk', {
    companyName: 'Maas & Tuas Chandlers',
    roles: ['supplier'],
    countryCode: 'NL',
    currency: 'EUR',
    timeZone: 'Europe/Amsterdam',
    supplyPorts: ['NLRTM', 'BEANR', 'SGSIN', 'BRSSZ', 'GRPIR'],
    address: 'Waalhaven Oostzijde 81\n3087 BM Rotterdam',
    bankDetails: 'Example Bank, Rotterdam\nIBAN NL00 EXAM 0000 0000 00',
  });
  world.jurong = await foundCompany('chandler3', 'Storekeeper', {
    ...SINGAPORE,
    companyName: 'Jurong Ship Stores',
    roles: ['supplier'],
    currency: 'SGD',
    supplyPorts: ['SGSIN', 'ZADUR'],
  });
  world.forwarder = await foundCompany('forwarder', 'Forwarder', {
    companyName: 'Delta Forwarding',
    roles: ['forwarder'],
    countryCode: 'NL',
    currency: 'EUR',
    timeZone: 'Europe/Amsterdam',
  });
  world.charterer = await foundCompany('charterer', 'Charterer', {
    companyName: 'Levant Grain Trading',
    roles: ['charterer'],
    countryCode: 'CH',
    timeZone: 'Europe/Zurich',
  });
}
