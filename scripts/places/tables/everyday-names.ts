import { nameTable } from '../name-table';

/** Nicknames, islands, resorts and holiday regions, by country and town. Model-labelled. */
export const EVERYDAY_NAMES = nameTable(`
US New York City: NYC, NY, New York, Big Apple; Los Angeles: LA, 엘에이; Las Vegas: Vegas, Sin City, 베가스
US San Francisco: SF, San Fran, Bay Area, 샌프란; Washington: DC, Washington DC, 워싱턴 DC, 워싱턴 디씨
US Philadelphia: Philly; New Orleans: NOLA, Big Easy; Atlanta: ATL; Salt Lake City: SLC; Austin: ATX
US Oklahoma City: OKC; Kansas City: KC, KCMO; Portland: PDX; Dallas: DFW; St. Louis: STL
US Chicago: Chi-Town, Windy City; Minneapolis: Twin Cities; Indianapolis: Indy; Albuquerque: ABQ
US Cincinnati: Cincy; Jacksonville: Jax; Detroit: Motown, Motor City; Boston: Beantown
US San Jose: Silicon Valley, 실리콘밸리; Honolulu: Hawaii, Oahu, Waikiki, 하와이, 오아후, 와이키키
US Kahului: Maui, 마우이; Lihue: Kauai, 카우아이; Kailua-Kona: Kona, Big Island, 빅아일랜드
US South Lake Tahoe: Tahoe, Lake Tahoe; Barnstable: Cape Cod; Edgartown: Martha's Vineyard
US East Hampton: Hamptons, The Hamptons; Key West: Florida Keys; Nags Head: Outer Banks, OBX
US Grand Canyon Village: Grand Canyon, 그랜드캐니언, 그랜드캐년; Yosemite Valley: Yosemite, 요세미티
US West Yellowstone: Yellowstone, 옐로스톤; Napa: Napa Valley; Santa Ana: Orange County
US Orlando: Disney World; Anchorage: Alaska, 알래스카; Hempstead: Long Island; Jackson/WY: Jackson Hole
CA Toronto: GTA; Niagara Falls: 나이아가라
MX Mexico City: CDMX, DF; Cabo San Lucas: Cabo, Los Cabos, 로스카보스; Guadalajara: GDL
MX Playa del Carmen: Riviera Maya
BR Rio de Janeiro: Rio, 리우; São Paulo: Sampa; Belo Horizonte: BH; Florianópolis: Floripa
AR Buenos Aires: BA, BsAs, CABA; San Carlos de Bariloche: Bariloche; El Calafate: Patagonia, 파타고니아
AR Puerto Iguazú: Iguazu Falls, 이과수
PE Cusco: Machu Picchu, 마추픽추
CL Hanga Roa: Easter Island, Rapa Nui, 이스터섬
EC Puerto Ayora: Galápagos, 갈라파고스
KY George Town: Grand Cayman
GB Birmingham: Brum; Newcastle upon Tyne: Newcastle; Kingston upon Hull: Hull; Stoke-on-Trent: Stoke
GB Portree: Skye, Isle of Skye; Windermere: Lake District; Cirencester: Cotswolds, 코츠월드
GB Truro: Cornwall; Inverness: Highlands, Loch Ness; Lerwick: Shetland; Kirkwall: Orkney
GB Ryde: Isle of Wight; London: LDN
FR Nice: Côte d'Azur, French Riviera; Ajaccio: Corsica, Corse, 코르시카; Aix-en-Provence: Provence, 프로방스
FR Chamonix-Mont-Blanc: Chamonix, Mont Blanc, 몽블랑; Pontorson: Mont Saint-Michel, 몽생미셸
ES Palma: Mallorca, Majorca, Palma de Mallorca, 마요르카; Maó: Menorca, Minorca, Mahón; Barcelona: BCN
ES Santa Cruz de Tenerife: Tenerife, 테네리페; Las Palmas de Gran Canaria: Gran Canaria, Las Palmas
ES Arrecife: Lanzarote; Puerto del Rosario: Fuerteventura; Málaga: Costa del Sol
ES Lloret de Mar: Costa Brava; Alicante: Costa Blanca; Ibiza: Eivissa
PT Funchal: Madeira, 마데이라; Ponta Delgada: Azores, Açores; Faro: Algarve
IT Palermo: Sicily, 시칠리아; Cagliari: Sardinia, 사르데냐; Florence: Tuscany, 토스카나
IT Amalfi: Amalfi Coast; Monterosso al Mare: Cinque Terre, 친퀘테레; Como: Lake Como
IT Riva del Garda: Lake Garda; Cortina d'Ampezzo: Dolomites, 돌로미티; Portoferraio: Elba
GR Firá: Santorini, Thira, 산토리니; Irákleion: Crete, Heraklion, 크레타
GR Corfu: Kerkyra; Zakynthos: Zante; Argostólion: Kefalonia
CH Grindelwald: Jungfrau, 융프라우; Zermatt: Matterhorn, 마터호른
NL 's-Hertogenbosch: Den Bosch
NO Svolvær: Lofoten, 로포텐
SJ Longyearbyen: Svalbard, Spitsbergen
IS Norðurþing: Húsavík; Vík í Mýrdal: Vík
SE Visby: Gotland
FI Rovaniemi: Lapland, 라플란드
DK Rønne: Bornholm
TR Göreme: Cappadocia, Kapadokya, 카파도키아; Denizli: Pamukkale, 파묵칼레
IL Tel Aviv: TLV
ZA Johannesburg: Joburg, Jozi, JHB
TZ Dar es Salaam: Dar
IN Panjim: Goa, 고아; Leh: Ladakh, 라다크; Visakhapatnam: Vizag; Tiruchirappalli: Trichy
MV Male: Maldives, 몰디브
TH Bangkok: BKK; Ko Samui: Koh Samui, Samui; Ko Pha Ngan: Koh Phangan
VN Ho Chi Minh City: HCMC, HCM, Saigon, 사이공
MY Kuala Lumpur: KL; George Town: Penang, 페낭; Kuah: Langkawi, 랑카위; Johor Bahru: JB; Kota Kinabalu: KK
SG Singapore: SG, Sentosa, 센토사
ID Denpasar: Bali, 발리; Mataram: Lombok, 롬복; Yogyakarta: Jogja; Labuan Bajo: Komodo
ID Tanjung Pinang: Bintan, 빈탄
PH Balabag/Western Visayas: Boracay, 보라카이; Puerto Princesa: Palawan, 팔라완; Cebu City: Cebu
PH Tagbilaran City: Bohol, 보홀; Angeles City: Clark, 클락, 클라크; Lapu-Lapu City: Mactan, 막탄
KH Siem Reap: Angkor Wat, 앙코르와트
HK Hong Kong: HK
CN Sanya: Hainan, 하이난
JP Naha: Okinawa, 沖縄, 오키나와; Sapporo: Hokkaido, 北海道, 홋카이도, 북해도; Fukuoka: Kyushu, 규슈
JP Fujiyoshida: Mount Fuji, 후지산; Tsushima/Nagasaki: 대마도, 쓰시마
GU Hagåtña: Guam, 괌
MP Saipan: 사이판
PW Koror: Palau, 팔라우
PF Papeete: Tahiti, 타히티; Vaitape: Bora Bora, 보라보라
FJ Nadi: Fiji, 피지
AU Yulara: Uluru, Ayers Rock, 울루루; Brisbane: Brissie; Hobart: Tasmania, Tassie
AU Airlie Beach: Whitsundays; Cairns: Great Barrier Reef
`);
