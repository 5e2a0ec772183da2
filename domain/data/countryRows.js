// Written by scripts/places/generate.js. Sources and licences: docs/data-sources.md.
export default `AF|AFG|Afghanistan
AX|ALA|Aland|Åland Islands
AL|ALB|Albania
DZ|DZA|Algeria
AS|ASM|American Samoa
AD|AND|Andorra
AO|AGO|Angola
AI|AIA|Anguilla
AQ|ATA|Antarctica
AG|ATG|Antigua and Barbuda|Antigua
AR|ARG|Argentina
AM|ARM|Armenia
AW|ABW|Aruba
AU|AUS|Australia
AT|AUT|Austria
AZ|AZE|Azerbaijan
BS|BHS|Bahamas
BH|BHR|Bahrain|Bahrein
BD|BGD|Bangladesh|East Pakistan
BB|BRB|Barbados
BY|BLR|Belarus|Byelorussia|Belorussia
BE|BEL|Belgium
BZ|BLZ|Belize|British Honduras
BJ|BEN|Benin|Dahomey
BM|BMU|Bermuda
BT|BTN|Bhutan
BO|BOL|Bolivia
BQ|BES|Bonaire|Bonaire, Sint Eustatius and Saba
BA|BIH|Bosnia and Herzegovina|Bosnia
BW|BWA|Botswana|Bechuanaland
BV|BVT|Bouvet Island
BR|BRA|Brazil|Brasil
IO|IOT|British Indian Ocean Territory
VG|VGB|British Virgin Islands|Virgin Islands, British|BVI
BN|BRN|Brunei|Brunei Darussalam
BG|BGR|Bulgaria
BF|BFA|Burkina Faso|Upper Volta
BI|BDI|Burundi
CV|CPV|Cabo Verde|Cape Verde
KH|KHM|Cambodia|Kampuchea
CM|CMR|Cameroon
CA|CAN|Canada
KY|CYM|Cayman Islands
CF|CAF|Central African Republic|Ubangi-Shari
TD|TCD|Chad
CL|CHL|Chile
CN|CHN|China|People's Republic of China|PRC|PR China
CX|CXR|Christmas Island
CC|CCK|Cocos (Keeling) Islands
CO|COL|Colombia
KM|COM|Comoros
CK|COK|Cook Islands
CR|CRI|Costa Rica
HR|HRV|Croatia|Hrvatska
CU|CUB|Cuba
CW|CUW|Curacao
CY|CYP|Cyprus
CZ|CZE|Czechia|Czech Republic|Česká republika
CD|COD|Democratic Republic of the Congo|Zaire|Congo-Kinshasa|DR Congo|DRC
DK|DNK|Denmark|Danmark|DIS|Denmark (DIS)
DJ|DJI|Djibouti
DM|DMA|Dominica
DO|DOM|Dominican Republic
TL|TLS|East Timor|Timor-Leste
EC|ECU|Ecuador
EG|EGY|Egypt
SV|SLV|El Salvador
GQ|GNQ|Equatorial Guinea
ER|ERI|Eritrea
EE|EST|Estonia
SZ|SWZ|Eswatini|Swaziland
ET|ETH|Ethiopia|Abyssinia
FK|FLK|Falkland Islands|Falkland Islands (Malvinas)
FO|FRO|Faroe Islands|Faroes|Faeroe Islands
FJ|FJI|Fiji
FI|FIN|Finland
FR|FRA|France|RIF|France (RIF)
GF|GUF|French Guiana
PF|PYF|French Polynesia
TF|ATF|French Southern Territories
GA|GAB|Gabon
GM|GMB|Gambia|Republic of The Gambia|The Gambia
GE|GEO|Georgia
DE|DEU|Germany|Deutschland
GH|GHA|Ghana|Gold Coast
GI|GIB|Gibraltar
GR|GRC|Greece|Hellas
GL|GRL|Greenland
GD|GRD|Grenada
GP|GLP|Guadeloupe
GU|GUM|Guam
GT|GTM|Guatemala
GG|GGY|Guernsey
GN|GIN|Guinea
GW|GNB|Guinea-Bissau|Portuguese Guinea
GY|GUY|Guyana
HT|HTI|Haiti
HM|HMD|Heard Island and McDonald Islands
HN|HND|Honduras
HK|HKG|Hong Kong|Hong Kong SAR|Hong Kong, China
HU|HUN|Hungary
IS|ISL|Iceland
IN|IND|India
ID|IDN|Indonesia|Dutch East Indies
IR|IRN|Iran|Persia|Islamic Republic of Iran
IQ|IRQ|Iraq
IE|IRL|Ireland
IM|IMN|Isle of Man|IOM
IL|ISR|Israel
IT|ITA|Italy|Italia
CI|CIV|Ivory Coast|Cote d'Ivoire
JM|JAM|Jamaica
JP|JPN|Japan
JE|JEY|Jersey
JO|JOR|Jordan
KZ|KAZ|Kazakhstan
KE|KEN|Kenya
KI|KIR|Kiribati|Gilbert Islands
XK|XKX|Kosovo
KW|KWT|Kuwait
KG|KGZ|Kyrgyzstan|Kirghizia|Kyrgyz Republic
LA|LAO|Laos|Lao PDR|Lao People's Democratic Republic
LV|LVA|Latvia
LB|LBN|Lebanon
LS|LSO|Lesotho|Basutoland
LR|LBR|Liberia
LY|LBY|Libya
LI|LIE|Liechtenstein
LT|LTU|Lithuania
LU|LUX|Luxembourg
MO|MAC|Macao|Macau
MG|MDG|Madagascar
MW|MWI|Malawi|Nyasaland
MY|MYS|Malaysia
MV|MDV|Maldives
ML|MLI|Mali|French Sudan
MT|MLT|Malta
MH|MHL|Marshall Islands|RMI
MQ|MTQ|Martinique
MR|MRT|Mauritania
MU|MUS|Mauritius
YT|MYT|Mayotte
MX|MEX|Mexico
FM|FSM|Micronesia|Micronesia, Federated States of
MD|MDA|Moldova|Moldavia|Moldova, Republic of
MC|MCO|Monaco
MN|MNG|Mongolia
ME|MNE|Montenegro
MS|MSR|Montserrat
MA|MAR|Morocco
MZ|MOZ|Mozambique
MM|MMR|Myanmar|Burma|Myanmar (Burma)
NA|NAM|Namibia|South West Africa
NR|NRU|Nauru
NP|NPL|Nepal
NL|NLD|Netherlands|Holland|The Netherlands|Netherlands (Kingdom of the)|Nederland
NC|NCL|New Caledonia
NZ|NZL|New Zealand
NI|NIC|Nicaragua
NE|NER|Niger
NG|NGA|Nigeria
NU|NIU|Niue
NF|NFK|Norfolk Island
KP|PRK|North Korea|DPRK
MK|MKD|North Macedonia|Macedonia|FYROM|The Republic of North Macedonia
MP|MNP|Northern Mariana Islands
NO|NOR|Norway|Norge|NOR|NIS|Norway (NIS)|Norway (NOR)
OM|OMN|Oman
PK|PAK|Pakistan
PW|PLW|Palau
PS|PSE|Palestine|State of Palestine
PA|PAN|Panama
PG|PNG|Papua New Guinea|PNG
PY|PRY|Paraguay
PE|PER|Peru
PH|PHL|Philippines
PN|PCN|Pitcairn Islands|Pitcairn
PL|POL|Poland|Polska
PT|PRT|Portugal|Madeira|Portugal (MAR)|Portugal (Madeira)
PR|PRI|Puerto Rico
QA|QAT|Qatar
CG|COG|Republic of the Congo|Congo-Brazzaville
RE|REU|Reunion
RO|ROU|Romania|Rumania|Roumania
RU|RUS|Russia|Russian Federation
RW|RWA|Rwanda
BL|BLM|Saint Barthelemy|St Barthelemy
SH|SHN|Saint Helena|St Helena
KN|KNA|Saint Kitts and Nevis|St Kitts and Nevis|St Kitts|Saint Kitts
LC|LCA|Saint Lucia|St Lucia
MF|MAF|Saint Martin|St Martin|Saint Martin (French part)|St Martin (French part)
PM|SPM|Saint Pierre and Miquelon|St Pierre and Miquelon
VC|VCT|Saint Vincent and the Grenadines|St Vincent and the Grenadines|St Vincent|Saint Vincent|SVG
WS|WSM|Samoa
SM|SMR|San Marino
ST|STP|Sao Tome and Principe
SA|SAU|Saudi Arabia|KSA
SN|SEN|Senegal
RS|SRB|Serbia
SC|SYC|Seychelles
SL|SLE|Sierra Leone
SG|SGP|Singapore
SX|SXM|Sint Maarten|Sint Maarten (Dutch part)
SK|SVK|Slovakia
SI|SVN|Slovenia
SB|SLB|Solomon Islands
SO|SOM|Somalia
ZA|ZAF|South Africa|RSA
GS|SGS|South Georgia and the South Sandwich Islands
KR|KOR|South Korea|Republic of Korea|Korea, Republic of|Korea|Korea, South|S. Korea|ROK
SS|SSD|South Sudan
ES|ESP|Spain|España|Canary Islands
LK|LKA|Sri Lanka|Ceylon
SD|SDN|Sudan
SR|SUR|Suriname
SJ|SJM|Svalbard and Jan Mayen
SE|SWE|Sweden|Sverige
CH|CHE|Switzerland
SY|SYR|Syria|Syrian Arab Republic
TW|TWN|Taiwan|Formosa|Taiwan, Province of China
TJ|TJK|Tajikistan
TZ|TZA|Tanzania|Tanganyika|United Republic of Tanzania
TH|THA|Thailand|Siam
TG|TGO|Togo
TK|TKL|Tokelau
TO|TON|Tonga
TT|TTO|Trinidad and Tobago|Trinidad
TN|TUN|Tunisia
TR|TUR|Türkiye|Turkey
TM|TKM|Turkmenistan|Turkmenia
TC|TCA|Turks and Caicos Islands
TV|TUV|Tuvalu|Ellice Islands
UM|UMI|U.S. Minor Outlying Islands|United States Minor Outlying Islands
VI|VIR|U.S. Virgin Islands|Virgin Islands, U.S.
UG|UGA|Uganda
UA|UKR|Ukraine
AE|ARE|United Arab Emirates|UAE|Emirates|Dubai|Abu Dhabi
GB|GBR|United Kingdom|UK|Britain|Great Britain|England|Scotland|Wales|Northern Ireland
US|USA|United States|US|USA|America|United States of America
UY|URY|Uruguay
UZ|UZB|Uzbekistan
VU|VUT|Vanuatu|New Hebrides
VA|VAT|Vatican City|Holy See|Vatican|Holy See (Vatican City State)
VE|VEN|Venezuela
VN|VNM|Vietnam
WF|WLF|Wallis and Futuna
EH|ESH|Western Sahara|Spanish Sahara
YE|YEM|Yemen
ZM|ZMB|Zambia|Northern Rhodesia
ZW|ZWE|Zimbabwe|Rhodesia|Southern Rhodesia`;
