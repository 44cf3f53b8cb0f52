import { nameTable } from '../name-table';

/** Abbreviations and local names of regions, by country and GeoNames' name. Model-labelled. */
export const REGION_NAMES = nameTable(`
US Alabama: AL; Alaska: AK, 알래스카; Arizona: AZ, 애리조나; Arkansas: AR; California: CA, 캘리포니아
US Colorado: CO, 콜로라도; Connecticut: CT; Delaware: DE; District of Columbia: DC
US Florida: FL, Fla, 플로리다; Georgia: GA, 조지아; Hawaii: HI, 하와이; Idaho: ID; Illinois: IL, 일리노이
US Indiana: IN; Iowa: IA; Kansas: KS; Kentucky: KY; Louisiana: LA; Maine: ME; Maryland: MD
US Massachusetts: MA, 매사추세츠; Michigan: MI, 미시간; Minnesota: MN; Mississippi: MS; Missouri: MO
US Montana: MT; Nebraska: NE; Nevada: NV, 네바다; New Hampshire: NH; New Jersey: NJ, 뉴저지
US New Mexico: NM; New York: NY, 뉴욕주; North Carolina: NC; North Dakota: ND; Ohio: OH, 오하이오
US Oklahoma: OK; Oregon: OR, 오리건; Pennsylvania: PA, 펜실베이니아; Rhode Island: RI
US South Carolina: SC; South Dakota: SD; Tennessee: TN; Texas: TX, 텍사스; Utah: UT, 유타; Vermont: VT
US Virginia: VA, 버지니아; Washington: WA, Washington State, 워싱턴주; West Virginia: WV
US Wisconsin: WI; Wyoming: WY
CA Alberta: AB, 앨버타; British Columbia: BC; Manitoba: MB; New Brunswick: NB
CA Newfoundland and Labrador: NL, Nfld; Northwest Territories: NT, NWT; Nova Scotia: NS; Nunavut: NU
CA Ontario: ON, 온타리오; Prince Edward Island: PE, PEI; Quebec: QC; Saskatchewan: SK; Yukon: YT
AU Australian Capital Territory: ACT; New South Wales: NSW; Northern Territory: NT; Queensland: QLD
AU South Australia: SA; Tasmania: TAS, 태즈메이니아; Victoria: VIC; Western Australia: WA
BR Acre: AC; Alagoas: AL; Amapá: AP; Amazonas: AM; Bahia: BA; Ceará: CE; Federal District: DF
BR Espírito Santo: ES; Goiás: GO; Maranhão: MA; Mato Grosso: MT; Mato Grosso do Sul: MS
BR Minas Gerais: MG; Pará: PA; Paraíba: PB; Paraná: PR; Pernambuco: PE; Piauí: PI
BR Rio de Janeiro: RJ; Rio Grande do Norte: RN; Rio Grande do Sul: RS; Rondônia: RO; Roraima: RR
BR Santa Catarina: SC; São Paulo: SP; Sergipe: SE; Tocantins: TO
GB England: 잉글랜드; Scotland: 스코틀랜드; Wales: Cymru, 웨일스; Northern Ireland: NI
DE Bavaria: Bayern; Hesse: Hessen; Lower Saxony: Niedersachsen; Saxony: Sachsen
DE North Rhine-Westphalia: NRW, Nordrhein-Westfalen; Saxony-Anhalt: Sachsen-Anhalt
DE Thuringia: Thüringen
AT Carinthia: Kärnten; Lower Austria: Niederösterreich; Styria: Steiermark; Tyrol: Tirol
AT Upper Austria: Oberösterreich
IT Apulia: Puglia; Lombardy: Lombardia; Piedmont: Piemonte; Sardinia: Sardegna; Sicily: Sicilia
IT Tuscany: Toscana
ES Andalusia: Andalucía; Basque Country: País Vasco, Euskadi; Catalonia: Catalunya, Cataluña
ES Balearic Islands: Baleares; Canary Islands: Canarias
JP Hokkaido: 北海道, 홋카이도; Okinawa: 沖縄, 오키나와
`);
