// Written by scripts/places/generate.js. Sources and licences: docs/data-sources.md.
export default `SGSIN|Singapore
NLRTM|Rotterdam|Europoort|Maasvlakte|Botlek
AEFJR|Fujairah|Al Fujayrah|Fujeirah
CNSGH CNSHA CNSHG|Shanghai|Waigaoqiao
HKHKG|Hong Kong
BEANR|Antwerp|Antwerpen|Anvers
KRPUS|Busan|Pusan
USHOU|Houston
DEHAM|Hamburg
GRPIR|Piraeus|Pireas|Peiraias
GIGIB|Gibraltar
ESALG|Algeciras
ESLPA|Las Palmas|Gran Canaria
TRIST|Istanbul|Bosphorus
PABLB|Balboa|Panama Canal
PACTB|Cristóbal|Panama Canal
EGPSD|Port Said|Suez Canal
EGSUZ|Suez|As Suways|Suez Canal
MYPKG|Port Klang|Port Kelang|Pelabuhan Klang
BRSSZ|Santos
ZADUR|Durban
ZACPT|Cape Town
AEDXB|Dubai
AEJEA|Jebel Ali
AEKLF|Khor Fakkan|Khor al Fakkan
AESHJ|Sharjah
AEAUH|Abu Dhabi
AEKHL|Khalifa Port|Mina Khalifa
AERUW|Ruwais|Ar Ruways
AERKT|Ras al Khaimah|RAK
AEHZP|Hamriyah
AEDAS|Das Island
AEPRA|Port Rashid
AEMSA|Mina Saqr
MYTPP|Tanjung Pelepas|PTP
MYPGU|Pasir Gudang|Johor
MYPGG|Pengerang
MYPDI|Port Dickson
MYKEM|Kemaman
MYKET|Kertih|Kerteh
MYLUM|Lumut
MYMKZ|Malacca|Melaka
IDJKT IDTPP|Jakarta|Tanjung Priok
IDSUB|Surabaya|Tanjung Perak
IDBTM|Batam
IDBPN|Balikpapan
IDBDJ|Banjarmasin|Taboneo
IDDUM|Dumai
IDCXP|Cilacap
IDMRK|Merak|Cigading
IDGRE|Gresik
IDBXT|Bontang
IDMAK IDUPG|Makassar|Ujung Pandang
THLCH|Laem Chabang
THBKK|Bangkok
THMAT|Map Ta Phut
THKSI|Koh Sichang
THSRI|Sriracha
VNSGN VNVIC|Ho Chi Minh City|Ho Chi Minh|Saigon|HCMC
VNHPH|Haiphong
VNVUT|Vung Tau
VNPHU|Phu My
VNCMT VNTOT|Cai Mep
VNCPH|Cam Pha
VNDAD|Da Nang
PHMNL|Manila
PHSFS|Subic Bay
PHBTG|Batangas
PHCEB|Cebu
KHKOS|Sihanoukville|Kampong Saom
MMRGN|Yangon|Rangoon
CNZOS|Zhoushan
CNNBO CNNGB CNNBG|Ningbo|Beilun
CNQIN CNTAO CNQDG|Qingdao|Tsingtao
CNTNJ CNTSN CNTNG|Tianjin|Tientsin
CNDAL CNDLC CNDAG|Dalian
CNGGZ CNCAN CNGZG|Guangzhou|Canton
CNSNZ CNSZX|Shenzhen
CNXAM CNXMN CNXMG|Xiamen|Amoy
CNNTG|Nantong
CNYSA CNYAN|Yangshan
CNCFD|Caofeidian
CNJTG|Jingtang
CNBYQ CNBAY|Bayuquan
CNHUH|Huanghua
CNLYG|Lianyungang
CNLSN|Lanshan
CNZNG CNZHA|Zhanjiang
CNQZH|Qinzhou
CNWEI CNWEH|Weihai
TWKHH|Kaohsiung
TWKEL|Keelung|Chilung
TWTXG|Taichung
TWMLI|Mailiao
KRUSN|Ulsan
KRYOS|Yeosu|Yosu
KRINC KRICH|Incheon|Inchon
KRKAN|Gwangyang|Kwangyang
KRTSN|Daesan
KRPTK|Pyeongtaek
KRKPO|Pohang
KRMOK|Mokpo
KRTJI|Dangjin
JPYOK|Yokohama
JPTYO|Tokyo
JPUKB|Kobe
JPNGO|Nagoya
JPOSA|Osaka
JPCHB|Chiba
JPKWS|Kawasaki
JPMIZ|Mizushima
JPIMB|Imabari
JPNGS|Nagasaki
JPSSB|Sasebo
JPKII|Kiire
JPKZU|Kisarazu|Kimitsu
JPONO|Onomichi
RUVVO|Vladivostok
RUNJK|Nakhodka
RUNVS|Novorossiysk
RULED|St Petersburg|Saint Petersburg|Leningrad
RUULU|Ust-Luga
RUPRI|Primorsk
RUMMK|Murmansk
RUTUA|Tuapse
RUVNN|Vanino
INNSA|Nhava Sheva|Jawaharlal Nehru|JNPT
INBOM|Mumbai|Bombay
INMUN|Mundra
INIXY|Kandla|Deendayal
INMAA|Chennai|Madras
INVTZ|Visakhapatnam|Vizag
INCOK|Kochi|Cochin
INPRT|Paradip|Paradeep
INHAL|Haldia
INSIK|Sikka|Jamnagar
INVAD|Vadinar
INHZA|Hazira
INDAH|Dahej
INKRI|Krishnapatnam
INKAK|Kakinada
INENR|Ennore|Kamarajar
INNML|New Mangalore
INMRM|Mormugao|Marmagao|Goa
INTUT|Tuticorin|Thoothukudi
INGGV|Gangavaram
INDMQ|Dhamra
LKCMB|Colombo
LKGAL|Galle
LKHBA|Hambantota
LKTRR|Trincomalee
BDCGP|Chattogram|Chittagong
BDMGL|Mongla
PKKHI|Karachi
PKBQM|Port Qasim|Muhammad Bin Qasim
PKGWD|Gwadar
OMSOH|Sohar
OMSLL|Salalah
OMDQM|Duqm
OMMCT|Muscat
OMMFH|Mina al Fahal
SAJED|Jeddah|Jiddah
SADMM SADMN|Dammam|Ad Dammam
SARTA|Ras Tanura
SAJUB|Jubail
SAYNB|Yanbu
SAKAC|King Abdullah Port
SAJUT|Juaymah
QARLF|Ras Laffan
QAHMD|Hamad
QAUMS QAMES|Mesaieed|Umm Said
KWMEA|Mina al Ahmadi
KWSAA|Shuaiba
KWSWK|Shuwaikh
BHSIT|Sitra
IQBSR|Basra|Basrah
IQKAZ|Khor al Zubair
JOAQJ JOAQB|Aqaba
ILHFA|Haifa
ILASH|Ashdod
EGALY|Alexandria|El Iskandariya
EGDAM|Damietta|Dumyat
EGEDK|El Dekheila
EGSOK EGAIS|Ain Sokhna|Sokhna
EGADA|Adabiya
EGSGA|Safaga
MAPTM|Tanger Med|Tangier Med
MACAS|Casablanca
MAJFL|Jorf Lasfar
DZALG|Algiers|Alger
DZAZW|Arzew
LYBEN|Benghazi|Bingazi
SNDKR|Dakar
CVMIN|Mindelo|Porto Grande
GNKMR|Kamsar
CIABJ|Abidjan
GHTEM|Tema
GHTKD|Takoradi
TGLFW|Lomé
NGLOS|Lagos
NGBON|Bonny
NGONN|Onne
CMKBI|Kribi
CGPNR|Pointe-Noire
AOLAD|Luanda
NAWVB|Walvis Bay
ZARCB|Richards Bay
ZASDB|Saldanha Bay
ZAPLZ|Port Elizabeth|Gqeberha|Algoa Bay
ZAZBA|Ngqura|Coega
MUPLU|Port Louis
MZMPM|Maputo
KEMBA|Mombasa
TZDAR|Dar es Salaam
DJJIB DJPOD|Djibouti
MGTMM MGTOA|Toamasina|Tamatave
ESCEU|Ceuta
ESSCT ESTCI|Santa Cruz de Tenerife|Tenerife
ESVLC|Valencia
ESBCN|Barcelona
ESBIO|Bilbao
ESTAR|Tarragona
ESHUV|Huelva
ESFRO|Ferrol
PTLIS|Lisbon|Lisboa
PTSIE|Sines
FRMRS|Marseille|Marseilles
FRFOS|Fos-sur-Mer
FRLAV|Lavéra
FRLEH|Le Havre
FRDKK|Dunkirk|Dunkerque
FRURO|Rouen
FRDON|Donges
FRSNR|Saint-Nazaire|St-Nazaire
ITGOA|Genoa|Genova
ITAUG|Augusta
ITTRS|Trieste
ITNAP|Naples|Napoli
ITVCE|Venice|Venezia|Marghera
ITLIV|Livorno|Leghorn
ITTAR|Taranto
ITMLZ|Milazzo
ITPFX|Sarroch|Porto Foxi
MTMLA|Valletta|Malta
MTMAR|Marsaxlokk|Malta Freeport
GREEU|Elefsina|Eleusis
GRPER|Perama
GRAGT|Agioi Theodoroi
GRKLL|Kali Limenes|Kaloi Limenes
GRJSY|Syros
CYLMS|Limassol|Lemesos
HRRJK|Rijeka
SIKOP|Koper
TRTUZ|Tuzla
TRYAL|Yalova
TRALI|Aliağa
TRMER|Mersin
TRCKZ|Çanakkale|Dardanelles
TRISK|İskenderun
TRBOT|Ceyhan|Botaş
TRIZT|İzmit|Kocaeli
TRDIL|Diliskelesi|Dilovası
TRERE|Ereğli
TRNEM|Nemrut Bay
ROCND|Constanța|Constantza
ROMAG|Mangalia
ROGAL|Galați
ROSUL|Sulina
BGVAR|Varna
BGBOJ|Burgas|Bourgas
UAODS|Odesa|Odessa
UAILK|Chornomorsk|Illichivsk|Ilyichevsk
UAYUZ|Pivdennyi|Yuzhny
UAIZM|Izmail
GEBUS|Batumi
NLAMS|Amsterdam
NLVLI|Vlissingen|Flushing
NLTNZ|Terneuzen
NLEEM|Eemshaven
NLDZL|Delfzijl
NLDHR|Den Helder
NLDOR|Dordrecht
NLSCI|Schiedam
BEZEE|Zeebrugge
BEGNE|Ghent|Gent
BEOST|Ostend|Oostende
DEBRV|Bremerhaven
DEKEL|Kiel|Kiel Canal|Holtenau
DEBRB|Brunsbüttel|Brunsbuettel|Kiel Canal
DEWVN|Wilhelmshaven
DERSK|Rostock
GBSOU|Southampton
GBFXT|Felixstowe
GBIMM|Immingham
GBLON|London
GBLIV|Liverpool
GBABD|Aberdeen
GBMLF|Milford Haven
GBFAW|Fawley
GBFAL|Falmouth
GBTEE|Teesport
GBSUL|Sullom Voe
GBLER|Lerwick
GBPHD|Peterhead
GBPTB|Port Talbot
DKSKA|Skagen|Skaw
DKCPH|Copenhagen|København
DKEBJ|Esbjerg
DKFDH|Frederikshavn
DKKAL|Kalundborg
SEGOT|Gothenburg|Göteborg
SEBRO|Brofjorden
SELLA|Luleå
NOBGO|Bergen
NOSVG|Stavanger
NOMON|Mongstad
NONVK|Narvik
NOHFT|Hammerfest
NOKKN|Kirkenes
FIHEL|Helsinki|Helsingfors
FIHKO|Hanko|Hangö
FIHMN|Hamina|Fredrikshamn
FIKOK|Kokkola|Karleby
FIPOR|Pori|Björneborg
FITKU|Turku|Åbo
FITOR|Tornio|Torneå
FISKV|Sköldvik|Porvoo|Kilpilahti
FINLI|Naantali
EETLL|Tallinn
EEMUG|Muuga
LVRIX|Riga
LVVNT|Ventspils
LTKLJ|Klaipėda
PLGDN|Gdańsk|Danzig
PLGDY|Gdynia
PLSWI|Świnoujście
USGLS|Galveston
USCRP|Corpus Christi
USMSY|New Orleans|NOLA
USMIA|Miami
USSAV|Savannah
USORF|Norfolk|Hampton Roads
USBAL|Baltimore
USNYC|New York|NYC
USLAX|Los Angeles|LA
USLGB|Long Beach
USSEA|Seattle
USPHL|Philadelphia
USCHS|Charleston
USSFO|San Francisco
USPOA|Port Arthur
USBPT|Beaumont
USTXT|Texas City
USLCH|Lake Charles
USBTR|Baton Rouge
USPGL|Pascagoula
USPEF|Port Everglades|Fort Lauderdale
USPDX|Portland, Oregon
USPWM|Portland, Maine
CAVAN|Vancouver
USVAN|Vancouver, Washington
CAMTR|Montreal
CAHAL|Halifax
CAPRR|Prince Rupert
CASEI|Sept-Îles|Seven Islands
CAPCA|Port-Cartier
MXZLO|Manzanillo
MXVER|Veracruz
MXCOA|Coatzacoalcos
MXDBT|Dos Bocas
MXCME|Ciudad del Carmen
BSFPO|Freeport|Grand Bahama
USFPO|Freeport, Texas
JMKIN|Kingston
TTPOS|Port of Spain
TTCHA|Chaguaramas
TTPTF|Point Fortin
CWWIL ANCUR ANWIL|Willemstad|Curaçao
BQEUX ANEUX|Sint Eustatius|Statia
BQKRA ANBON|Kralendijk|Bonaire
SXPHI ANPHI ANSXM|Philipsburg|Sint Maarten
COCTG|Cartagena
COSMR|Santa Marta
BRRIO|Rio de Janeiro
BRPNG|Paranaguá
BRRIG|Rio Grande
BRITQ|Itaqui|São Luís
BRPMA|Ponta da Madeira
BRTUB|Tubarão
BRVIX|Vitória
BRVDC BRVIC BRVLC|Vila do Conde|Barcarena
BRADR|Angra dos Reis
BRMEA|Macaé
BRSTM|Santarém
ARBUE|Buenos Aires
ARROS|Rosario
ARSLO|San Lorenzo
ARNEC|Necochea|Quequén
UYMVD|Montevideo
UYNVP|Nueva Palmira
CLVAP|Valparaíso
CLSAI|San Antonio
CLQTV|Quintero
PECLL|Callao|Lima
AUPHE|Port Hedland
AUDAM|Dampier
AUFRE|Fremantle|Perth
AUNTL|Newcastle
AUGLT|Gladstone
AUMEL|Melbourne
AUSYD|Sydney
AUBNE|Brisbane
AUHPT|Hay Point|Dalrymple Bay
AUABP|Abbot Point
AUPWL|Port Walcott|Cape Lambert
AUPKL|Port Kembla
AUKWI|Kwinana
AUGEX|Geelong
AUGET|Geraldton
AUWEI|Weipa
NZTRG|Tauranga
NZAKL|Auckland
KRKJE KRJGE|Geoje
USJAX|Jacksonville
FIOUL FIOLU|Oulu|Uleåborg
IDPNJ IDPJG|Panjang
CLSVE CLCAP|San Vicente
CLTAL CLTHO|Talcahuano
CNBJO CNYQS|Beijiao
CNLAN CNLSI|Lanshi
KRKWJ KRKWU|Gwangju
USMES USMSP|Minneapolis
USJ3C|Jacksonville, Oregon
USTSA|Savannah, Tennessee
USKCK|Kansas City, Kansas
USMKC|Kansas City, Missouri
DKAAL|Aalborg
DKAAR|Aarhus
JPABU|Aburatsu
SVAQJ|Acajutla
MXACA|Acapulco
AUADL|Adelaide
YEADE|Aden
MAAGA|Agadir
ROAGI|Agigea
NOAGO|Ågotnes
INAGR|Agra
PRBQN|Aguadilla
INAMD|Ahmedabad
SEAHU|Åhus
LVAIZ|Aizkraukle
AEAJM|Ajman
JPAXT|Akita
BHAHD|Al HIdd
LYKHO|Al Khums
NOAES|Ålesund
ESALC|Alicante
NLALK|Alkmaar
ESLEI|Almería
MXATM|Altamira
NOAAV|Ålvik
IDAMA|Amamapare|Ij
HNAMP|Amapala
TRAMB|Ambarli
VEAMY|Amuay
USANC|Anchorage
ITAOI|Ancona
CLZUD|Ancud
NOAND|Åndalsnes
PTADH|Angra do Heroísmo
DZAAE|Annaba|Bone
USANP|Annapolis
TRAYT|Antalya
AGANU|Antigua
CLANF|Antofagasta
MGDIE|Antsiranana
JPAOJ|Aomori
NGAPP|Apapa
WSAPW|Apia
BRARB|Aratu
AUARD|Ardrossan
BRARE|Areia Branca
CLARI|Arica
RUARH|Arkhangelsk
AWAUA|Aruba
ERASA|Assab
DKASN|Assens
GRAST|Astakós
PYASU|Asunción
PEATI|Atico
USATL|Atlanta
NOASV|Austevoll
TRAVC|Avcilar
ESAVS|Aviles
GBAVO|Avonmouth
DEBOY|Bad Oeynhausen
MYBWH|Bagan Luar|Butterworth
ARBHI|Bahía Blanca
ECBHA|Bahía de Caráquez
CLBAG|Bahía San Gregorio
DEBEZ|Bahlingen
BHBAH|Bahrain
CABDU|Baie d'Urfé
CABJO|Baie-Johan-Beetz
AZBAK|Baku
MLBKO|Bamako
IRBND|Bandar Abbas
IRBKM|Bandar Khomeini
BNBWN|Bandar Seri Begawan
TRBDM|Bandirma
INBLR|Bangalore
THBMT|Bangkok Modern Terminals|Bangkok
THBGP|Bangpakong
GMBJL|Banjul
MEBAR|Bar
VEBLA|Barcelona
ITBRI|Bari
CLBAR|Barquito
COBAQ|Barranquilla
PYBCM|Barrio Caacupé Mí
GBBAD|Barry Dock
GPBBR|Basse-Terre
FRBAS|Bassens
KNBAS|Basseterre|Saint Kitts|St Kitts
GQBSG|Bata
CABAT|Bathurst
IDBUR|Batu Ampal
FRBAY|Bayonne
TRBAY|Bayrampasa
USBCC|Bear Creek
CABEC|Bécancour
CNBHY|Beihai Fucheng
MZBEW|Beira
LBBEY|Beirut
DZBJA|Bejaia|Bougie
IDBNT|Belanak Terminal
IDBLW|Belawan|Sumatra
BRBEL|Belem
GBBEL|Belfast
BZBZE|Belize City
AUBEL|Bell Bay
SOBBO|Berbera
NLBZM|Bergen op Zoom
ESBRM|Bermeo
DEBIN|Bingen am Rhein
MYBTU|Bintulu|Sarawak
GBBRK|Birkenhead
USBHM|Birmingham
GWOXB|Bissau
IDBIT|Bitung|Sulawesi
MWBLZ|Blantyre
ZABFN|Bloemfontein
AIBLP|Blowing Point
NZBLU|Bluff
NOBOO|Bodø
CDBOA|Boma
AUBOO|Booby Island
GBBOE|Bootle
FRBOD|Bordeaux
BEBSU|Bossuit
GBBOS|Boston
USBOS|Boston
FRBOL|Boulogne-sur-Mer
ROBRA|Braila
DEBKE|Brake
DEBRA|Bramel
SKBTS|Bratislava
DEBRE|Bremen
AUBBY|Bremer Bay
FRBES|Brest
NOBVK|Brevik
BBBGI|Bridgetown
GBBRW|Bridgwater
GBBRT|Bridlington
GBBRS|Bristol
GBBDT|Broadstairs
CABCK|Brockville
USBRO|Brownsville
USSSI|Brunswick
IDBUN|Buatan
HUBUD|Budapest
COBUN|Buenaventura
USBUF|Buffalo
ZWBUQ|Bulawayo
DEBSK|Burgstaaken|Fehmarn
CABRL|Burlington
GBBOC|Burnham on Crouch
AUBWT|Burnie
IRBUZ|Bushehr
BRCDO|Cabedelo
AOCAB|Cabinda
CLCNX|Cabo Negro
ESCAD|Cadiz
PHCGY|Cagayan de Oro|Mindanao
ITCAG|Cagliari
VNCLN|Cai Lan
GBCYN|Cairnryan
AUCNS|Cairns
NGCBQ|Calabar
FRCQF|Calais
CLCBC|Calbuco
CLCLD|Caldera
CRCAL|Caldera
CLCCL|Caleta Coloso
ARCVI|Caleta Olivia
CACAL|Calgary
ARCMP|Campana
PACZZ|Cañazas
PTCNL|Caniçal
GACLZ|Cap Lopez
HTCAP|Cap-Haïtien
USCPV|Cape Canaveral
USCZF|Cape Romanzof
ITPRJ|Capri
GBCDF|Cardiff
GBCFG|Carrickfergus
ESCAR|Cartagena
ESCAS|Castellón de la Plana
LCCAS|Castries
CLWCA|Castro
VNCLI|Cát Lái
ITCTA|Catania
DOCAU|Caucedo
GFCAY|Cayenne
ESEBO|Cebolla
CLCHB|Chacabuco
IRZBR|Chah Bahar
CLWCH|Chaitén
BDCHL|Chalna
GTCHR|Champerico
CLCNR|Chañaral
ECCHA|Chanduy
CNCSX|Changsha
CNCGU|Changshu
KRCHW|Changwon
CNCOZ|Chaozhou
GBCHD|Charleston
USCLT|Charlotte
VICHA|Charlotte Amalie|Saint Thomas|St Thomas
USCHA|Chattanooga
CNCTU|Chengdu
KRCHO|Cheonan
KRCWO|Cheongwon-gun
USCHI|Chicago
PECHM|Chimbote
USCPF|Chippewa Falls
PACTD|Chitre
FRHGT|Chitry
AUCHT|Chittering
CNCWN|Chiwan
KPCHO|Chongjin
CNCKG|Chongqing
NZCHC|Christchurch
VICTD|Christiansted|Saint Croix|St Croix
KRCHU|Chungju
IDCIG|Cigading
USCVG|Cincinnati
MXMEX|Ciudad de México
ITCVV|Civitavecchia
USCLE|Cleveland
PACSO|Coco Solo
INCJB|Coimbatore
CACOL|Collingwood
PAONX|Colón
PACFZ|Colón Free Zone
UYCYR|Colonia
USCMH|Columbus
ARCRD|Comodoro Rivadavia
GNCKY|Conakry
CLCQQ|Coquimbo
NICIO|Corinto
IEORK|Cork
CACBK|Corner Brook
CACWL|Cornwall
CLCNL|Coronel
CLCRR|Corral
ARCNQ|Corrientes
BJCOO|Cotonou
USCBF|Council Bluffs
CACCB|Cowichan Bay
CACRO|Crofton
ITCRV|Crotone
INCDL|Cuddalore
DECUX|Cuxhaven
CNDCB|Da Chan Bay
INDRI|Dadri
KRTAE|Daegu
KRTJN|Daejeon
CNDAA|Dagang
CLDCH|Dalcahue
USDAL|Dallas
USDNN|Dalton
INDAM|Daman
SYDAM|Damascus|Damas
USAR5|Damascus
AUDRW|Darwin
USDA8|Dauphin
PHDVO|Davao|Mindanao
USDEC|Decatur
GFDDC|Dégrad des Cannes
ARDDC|Delta Dock
USDEN|Denver
USDSM|Des Moines
USDET|Detroit
AUDPO|Devonport
BDDAC|Dhaka
FRDPE|Dieppe
BEDEL|Doel
QADOH|Doha
CNDGG|Dongguan
CADOR|Dorval
CMDLA|Douala
CNDOU|Doumen
GBDVR|Dover
NODRM|Drammen
IEDRO|Drogheda
CADRU|Drummondville
IEDUB|Dublin
HRDBV|Dubrovnik
GBDUN|Dundee
NZDUD|Dunedin
ALDRZ|Durrës
DEDUS|Düsseldorf
USDUT|Dutch Harbor
ZAELS|East London
GBEDI|Edinburgh
CAEDM|Edmonton
MGEHL|Ehoala
NOEGD|Eigersund
VEEGU|El Guamache
MAELJ|El Jadida
USELP|El Paso
VEETV|El Tablazo|Maracaibo L
GBELL|Ellesmere Port
DEELS|Elsfleth
DEEME|Emden
MXESE|Ensenada
PTENT|Entroncamento
ISESK|Eskifjørdur - høfn
ECESM|Esmeraldas
VUSON|Espiritu Santo
TREYP|Evyap Port|Kocaeli
ITFAE|Faenza
SEFAG|Falkenberg
CNFAN|Fangcheng
PYFNX|Fenix
ESFER|Ferez
USFEB|Fernandina Beach
PTFDF|Figueira da Foz
DEFLF|Flensburg
NOFRO|Florø
BRFNO|Forno
USFLL|Fort Lauderdale
USFWT|Fort Worth
MQFDF|Fort-de-France
BRFOR|Fortaleza
CNFOS|Foshan
IEFOV|Foynes
GBFRB|Fraserburgh
DKFRC|Fredericia
NOFRK|Fredrikstad
SLFNA|Freetown
NOFKG|Frekhaug
USFRP|Fresh Water Bay
JPFKY|Fukuyama|Hiroshima
PTFNC|Funchal|Madeira
CNFUG|Fuqing
NOFUS|Fusa
CNFNG|Fuyong
CNFOC|Fuzhou
TNGAE|Gabès
ITGAE|Gaeta
IEGWY|Galway
CNGOM|Gaoming
SEGVX|Gävle
TRGEB|Gebze
TRGEM|Gemlik
PEGSM|General San Martin
PHGES|General Santos
GYGEO|Georgetown
KYGEC|Georgetown|Grand Cayman
DZGHA|Ghardaïa
ESGIJ|Gijón
KRKMC|Gimcheon
ITGIT|Gioia Tauro
MDGIU|Giurgiulesti
NOGJM|Gjemnes
GBGLW|Glasgow
INGOI|Goa
CRGLF|Golfito
CNGOG|Gongming
CNGGY|Gongyi
GBGOO|Goole
AUGOV|Gove
AROYA|Goya
KRGYG|Goyang
KYGCM|Grand Cayman
GBGRG|Grangemouth
GBGVS|Gravesend
GBGTY|Great Yarmouth
GBGRK|Greenock
USGBO|Greensboro
USGSP|Greer
GBGSY|Grimsby
NLGRQ|Groningen
ISGRT|Grundartangi
GUGUM|Guam
VEGUT|Guanta
VEGUB|Guaranao Bay
GTGUA|Guatemala City
CLGYC|Guayacán
ECGYE|Guayaquil
MXGYM|Guaymas
GBGCI|Guernsey
CNGUG|Guigang
USGPT|Gulfport
KRKUM|Gumi
KRKUV|Gunsan
GPGUS|Gustavia
JPHHE|Hachinohe
ILHAD|Hadera
CNHAK|Haikou
CNHME|Haimen
ATLTX|Hainfeld
JPHKT|Hakata|Fukuoka
JPHKD|Hakodate
NOHAL|Halden
EEHLD|Haldi
SEHAD|Halmstad
JPHMD|Hamada
JPHMM|Hamamatsu
BMBDA|Hamilton
CAHAM|Hamilton
NZHLZ|Hamilton
DEHMM|Hamm
USPHF|Hampton-Williamsburg-Newport News
KRHYG|Hamyang-gun
CNHGH|Hangzhou
ZWHRE|Harare
DEHBU|Harburg
NOHRI|Hareid
CAHMC|Harmac
GBHRW|Harwich
NOHAU|Haugesund
NOHVI|Håvik
TRHAY|Haydarpasa
CNHEB|Hebei
SEHEL|Helsingborg
DKHLS|Helsingør
GRHER|Heraklion|Iraklion
TRHER|Hereke
NOHRY|Herøya
CNHSN|Heshan
NOHES|Hestvika
JPHIB|Hibi
JPHIS|Hikoshima
JPHIM|Himeji
JPHIJ|Hiroshima
DKHIR|Hirtshals
JPHTC|Hitachi
JPHIC|Hitachinaka
AUHBA|Hobart
YEHOD|Hodeidah
NLHVH|Hoek van Holland
NOHOG|Høgset
NOHLA|Holla
DKHSB|Holstebro
FRHON|Honfleur
SBHIR|Honiara|Guadalcanal Is
USHNL|Honolulu
PTHOR|Horta
JPHSM|Hososhima
USXGO|Howard Beach|Queens|New York
PEHCO|Huacho
CNHDU|Huadu
CNHUA|Huangpu
CLHSO|Huasco
CNHUI|Huizhou
GBHUL|Hull
CNHUD|Huludao
CNHMN|Humen
USHSV|Huntsville
NOHUS|Husnes
NOHOY|Husøy - Tønsberg
INHYD|Hyderabad
KRHYP|Hyeonpoong|Daegu
ESIBZ|Ibiza
NLIJM|IJmuiden|Velsen
NOIKR|Ikornnes
BRIOS|Ilheus
PHIGN|Iligan|Mindanao
PEILQ|Ilo
JPIMI|Imari
BRIBB|Imbituba
USIND|Indianapolis
GBINK|Inverkeithing
GBINV|Inverness
GBIPS|Ipswich
CLIQQ|Iquique
PEIQT|Iquitos
GBIRL|Irlam
JPISS|Isa
PHISB|Isabela|Basilan
JPISG|Ishigaki
JPISI|Ishikari
JPISM|Ishinomaki
CLIPC|Isla de Pascua
BRIRO|Itabirito
BRIGI|Itaguaí
BRITJ|Itajai
BRITZ|Itapemirim
BRIOA|Itapoá
JPIWK|Iwakuni
JPIYM|Iyomishima
TRIZM|Izmir
INJAI|Jaipur
IDDJB|Jambi|Sumatra
KRCHG|Janghang|Seocheon-gun
KRJHG|Jangheung-gun
TNJAR|Jarjis
FRJAV|Javrezac
IDDJJ|Jayapura|Irian Jaya
AEJED|Jebel Dhanna
KRCHA|Jeju
KRJEO|Jeongeup
CNJIN|Jian
CNJMN|Jiangmen
CNJIA|Jiangyin
CNJXN|Jiao Xin
CNSWA|Jieyang Chaoshan
CNJGZ|Jingzhou
KRCHF|Jinhae
UGJIN|Jinja
KRHIN|Jinju
CNJNZ|Jinzhou
CNJIU|Jiujiang
CNJZU|Jiuzhou
INJDH|Jodhpur
ZAJNB|Johannesburg
MYJHB|Johor Bahru
USJOT|Joliet
CLJRL|Jureles
SGJUR|Jurong|Singapore
IDKAB|Kabil
JPKOJ|Kagoshima
CNKPN|Kaiping
JPKGA|Kakogawa
RUKGD|Kaliningrad
UGKLA|Kampala
JPKNZ|Kanazawa
JPKND|Kanda|Fukuoka
INKNU|Kanpur
GRKAP|Kapsalion|Kythira
SEKAN|Karlshamn
SEKSD|Karlstad
NOKMY|Karmøy
JPKSM|Kashima|Ibaraki
FIKEM|Kemi|Torneå|Tornio
USENA|Kenai
MANNA|Kenitra|Port Lyautey
DKKTD|Kerteminde
BHKBS|Khalifa Bin Salman Port
UAKHE|Kherson
THKTY|Khlong Toei
RUKHO|Kholmsk
IRKHO|Khorramshahr
UAIEV|Kiev
RWKGL|Kigali
GBKLN|King's Lynn
VCKTN|Kingstown
CAKVL|Kingsville
IEKLN|Kinsale
JPKNU|Kinuura
USXHF|Kirkland
SOKMU|Kismayu
NOKRV|Knarrevik
DEKHO|Kochendorf
JPKCZ|Kochi
USADQ|Kodiak
INCCU|Kolkata|Calcutta
DECGN|Köln
RUKOR|Korsakov
MYBKI|Kota Kinabalu|Sabah
FIKTK|Kotka
RUKRR|Krasnodar
DEKGU|Kriegenbrunn
NOKRS|Kristiansand
NOKSU|Kristiansund
BNKUB|Kuala Belait
MYTGG|Kuala Terengganu
MYKUA|Kuantan|Tanjong Gelang
MYKCH|Kuching|Sarawak
JPKMJ|Kumamoto
TRKMX|Kumport
CNKMG|Kunming
JPKRE|Kure|Hiroshima
JPKUH|Kushiro
KWKWI|Kuwait
HNLCE|La Ceiba
FRLCT|La Ciotat
ESLCG|La Coruña|A Coruña
TNLGN|La Goulette Nord|Halqueloued
FROR6|La Groise
VELAG|La Guaira
CUHAV|La Habana
ECLLD|La Libertad
SVLLD|La Libertad
FRLPE|La Pallice
FRLPC|La Planche
ARLPG|La Plata
FRLRH|La Rochelle
VELSV|La Salina|Maracaibo L
ITSPE|La Spezia
SVLUN|La Union
MYLBU|Labuan|Sabah
PGLAE|Lae
GBLAN|Lancaster
SELAA|Landskrona
ESACE|Lanzarote
USLRD|Laredo
NOLAR|Larvik
USLAS|Las Vegas
CLLVS|Las Ventanas
HRLST|Lastovo
THLKR|Lat Krabang
SYLTK|Latakia
AULST|Launceston
FJLTK|Lautoka
RELPT|Le Port
FRLTR|Le Tréport
FRLVE|Le Verdon-sur-Mer
DELEE|Leer
PTLEI|Leixões
CNLIH|Lianhuashan
GALBV|Libreville
CLLQN|Lirquén
YELAD|Little Aden
CNLZH|Liuzhou
IDLBM|Lobam
AOLOB|Lobito
PELOB|Lobitos
GBLGP|London Gateway Port
USXHO|Long Island City|Queens|New York
CNLGH|Longhua
CNLKU|Longkou
YTLON|Longoni
FRLRT|Lorient
USLAT|Los Alamitos
CLLOS|Los Vilos
USLUI|Louisville
DELBC|Lübeck
NALUD|Lüderitz
INLUH|Ludhiana
ZMLUN|Lusaka
NOLND|Lyngdal
NZLYT|Lyttelton
MOMFM|Macau
GBMCD|Macduff
BRMCZ|Maceió
PGMAG|Madang
ESMAD|Madrid
RUGDX|Magadan
PHMLS|Magellanes|Masao
CAMAG|Magog
SCMAW|Mahe
ESMAH|Mahón|Menorca
JPMAI|Maizuru
MGMJN|Majunga|Mahajanga
MHMAJ|Majuro
GQSSG|Malabo
ESAGP|Málaga
GBMAL|Maldon
MVMLE|Male
SEMMA|Malmö
NOMAY|Måløy
NIMGA|Managua
BHMAN|Manama
BRMAO|Manaus
INIXE|Mangalore
PHMNI|Manicani
PHMNN|Manila North Harbour
PHMNS|Manila South Harbour
DEMHG|Mannheim
ECMEC|Manta
FIMTL|Mantyluoto
DOMAN|Manzanillo
PAMIT|Manzanillo
CNMMI|Maoming
ARMDQ|Mar del Plata
VEMAR|Maracaibo
TRMAD|Mardas
CUMAR|Mariel
ESMPG|Marin|Pontevedra
UAMPW|Mariupol|Zhdanov
TRMAR|Marmara Ereglisi
GBMRY|Maryport
KRMAS|Masan
ERMSW|Massawa|Mitsiwa
CDMAT|Matadi
CUQMA|Matanzas
VEMTV|Matanzas
PEMRI|Matarani
JPMYJ|Matsuyama
CNMWN|Mawan
CNMAW|Mawei
PRMAZ|Mayagüez
IDMES|Medan|Sumatra
CLMJS|Mejillones
ESMLN|Melilla
USMEM|Memphis
MYMEP|Mersing
MTMGZ|Mgarr|Gozo
CNMYG|Mianyang
CLMCH|Michilla
GBMID|Middlesbrough
NZMNR|Middleton|Christchurch
JPMII|Miike|Fukuoka
ITMIL|Milano
USMKE|Milwaukee
OMMNQ|Mina' Qabus
BYMSQ|Minsk
MYMYY|Miri|Sarawak
LYMRA|Misurata
NOMQN|Mo i Rana
GBMNS|Moaness|Hoy
USMOB|Mobile
ITMOD|Modena
NLMOE|Moerdijk
SOMGQ|Mogadishu
MAMOH|Mohammedia
CRMOB|Moín
JPMOJ|Moji|Kitakyushu
NOMOL|Molde
MCMON|Monaco
CAMNT|Moncton
ITMNF|Monfalcone
LRMLW|Monrovia
JMMBJ|Montego Bay
FRMT7|Monteton
ECMTV|Monteverde
FRMTX|Montoir-de-Bretagne
GBMON|Montrose
INMOR|Moradabad
USMRH|Morehead City
KMYVA|Moroni
NOMSS|Moss
DZMOS|Mostaganem
ESMOT|Motril
MYMUA|Muar
BNMUA|Muara
YEMKX|Mukalla
FRMDH|Mundolsheim
JPMUR|Muroran
FRUSJ|Mus
ZWUTA|Mutare
KMMUT|Mutsamudu|Anjouan
JPMTR|Mutsure
MZMNC|Nacala
INNAG|Nagpur
JPNAH|Naha|Okinawa
KENBO|Nairobi
JPNAN|Nakanoseki
AOMSZ|Namibe
KRNYJ|Namyang|Goheung-gun
KRNYU|Namyangju
CANNO|Nanaimo
CNKHN|Nanchang
CNNGG|Nangang
CNNAH|Nanhai
CNNKG|Nanjing
CNNNG|Nanning
CNNSA|Nansha
FRNTE|Nantes
JPNAO|Naoetsu
JPNAS|Naoshima
NZNPE|Napier
USBNA|Nashville
BSNAS|Nassau
BRNAT|Natal
BRNVT|Navegantes
GBNLN|Nelson
NZNSN|Nelson
ILNAT|Netanya
KNNEV|Nevis
INICD|New Delhi
AUNLK|New Norfolk
NZNPL|New Plymouth
CANWE|New Westminster
USEWR|Newark
USSWF|Newburgh
GBNCL|Newcastle upon Tyne
GBNHV|Newhaven
GBNPT|Newport
USNNS|Newport News
VNNHA|Nha Trang
CANIA|Niagara Falls
CYNIC|Nicosia
JPKIJ|Niigata
JPIHA|Niihama
DENHA|Nordenham
DENOR|Nordstrand
SBNOR|Noro|New Georgia
SENRK|Norrköping
CANOR|North Bay
USNTS|North Charleston
GBNFT|Northfleet
MGNOS|Nosy-Be
MRNDB|Nouadhibou
MRNKC|Nouakchott
NCNOU|Nouméa
TOTBU|Nuku'alofa
DKNBG|Nyborg
USYOB|Oakboro
USOAK|Oakland
CAOAK|Oakville
USOCN|Oceanside
JMOCJ|Ocho Rios
NOODD|Odda
DKODE|Odense
CAODE|Odessa
JPOIT|Oita
JPOKA|Okinawa
KROKP|Okpo|Geoje
USOLM|Olympia
JPOMZ|Omaezaki
USOMA|Omaha
JPONA|Onahama
KRONS|Onsan|Ulsan
DZORN|Oran
AWORJ|Oranjestad
NOORK|Orkanger
USORL|Orlando
CAOSH|Oshawa
SEOSK|Oskarshamn
NOOSL|Oslo
JPOTK|Otake
USOYM|Otay Mesa
BFOUA|Ouagadougou
GAOWE|Owendo
SEOXE|Oxelösund
PHOZC|Ozamis|Mindanao
PEPAC|Pacasmayo
IDPDG|Padang
ITPDA|Padova
ASPPG|Pago Pago
PEPAI|Paita
THPKN|Paknam
ESPAL|Palamós
IDPLM|Palembang|Sumatra
ITPMO|Palermo
USPAB|Palm Beach
ESPMI|Palma de Mallorca
CVPAL|Palmeira
NZPMR|Palmerston North
PAPTY|Panamá|Ciudad de
USPFN|Panama City
INPAP|Panipat
PFPPT|Papeete
CYPFO|Paphos
SRPBM|Paramaribo
BRPNN|Paranã
FRPAR|Paris
GBPST|Parkeston Quay
ESPAS|Pasajes
PHPSL|Pasaleng|Luzon
THPAT|Pat Bangkok
CLPTI|Patillos
UYPDU|Paysandu
USPS6|Pearson
BRPEC|Pecém
IDPKU|Pekanbaru|Sumatra
MZPOL|Pemba
GBPDD|Pen-Clawdd
MYPEN|Penang|Georgetown
CLPEO|Penco
USPPS|Pennsauken
USPNS|Pensacola
USPIA|Peoria
IDPWG|Perawang
ITPES|Pesaro
ITPSR|Pescara
DEPFR|Pfronten
KHPNH|Phnom Penh
USPHX|Phoenix
VNPHG|Phuóc Long
PYPIL|Pilar
INPAV|Pipavav|Victor|Port
FRPIR|Piriac-sur-Mer
PEPIO|Pisco
INPIR|Pithampur
USPIT|Pittsburgh
HRPLE|Ploce
GBPLY|Plymouth
USPYM|Plymouth
FMPNI|Pohnpei|Ponape
TTPTS|Point Lisas
TTPTP|Pointe a Pierre
GPPTP|Pointe-à-Pitre
CAPOI|Pointe-Claire
PRPSE|Ponce
PTPDL|Ponta Delgada
IDPNK|Pontianak|Kalimantan
GBPOO|Poole
NOPOR|Porsgrunn
AUPAE|Port Adelaide
USCLM|Port Angeles
USPCV|Port Canaveral
NZPOE|Port Chalmers
USUXZ|Port Chester
CAPCR|Port Credit
REPDG|Port de Pointe des Galets
CAPDV|Port Dover
USPEB|Port Elizabeth
GAPOG|Port Gentil
NGPHC|Port Harcourt
USNTD|Port Hueneme
JMPKS|Port Kaiser
USPME|Port Manatee
CAPML|Port Mellon
PGPOM|Port Moresby
CNSTG|Port of Shantou
OMOPQ|Port Qaboos
FKPSY|Port Stanley
SDPZU|Port Sudan
SCPOV|Port Victoria
VUVLI|Port Vila
USPWN|Port Wentworth
HTPAP|Port-au-Prince
FRPOV|Port-Vendres
USPCA|Portage Creek
GBPRU|Portbury
PTOPO|Porto
BRPOA|Pôrto Alegre
BRSPB|Porto de Itaguaí
ITPGA|Porto Garibaldi
BRPCL|Portocel
ITPVE|Portoscuso|Porto Vesme
GBPME|Portsmouth
USPTM|Portsmouth
RUPTP|Potapova
GEPTI|Poti
CVRAI|Praia
PTPRV|Praia da Vitória
GBPRE|Preston
ZAPRY|Pretoria
MXPGO|Progreso
USPVD|Providence
TCPLS|Providenciales
PYPSE|Pto Seguro|col Mariano Roque Alonso
CLWPA|Puerto Aisén
CLPAG|Puerto Angamos
PAAML|Puerto Armuelles
GTPBR|Puerto Barrios
COPBO|Puerto Bolívar
ECPBO|Puerto Bolívar
BOPBU|Puerto Busch
VEPBL|Puerto Cabello
CRPCA|Puerto Caldera
HNPCA|Puerto Castilla
CLPCH|Puerto Chacabuco
PEPCH|Puerto Chicama
HNPCR|Puerto Cortés
ESFUE|Puerto del Rosario-Fuerteventura
ARPUD|Puerto Deseado
CRLIO|Puerto Limón
ARPMY|Puerto Madryn
CLPMC|Puerto Montt
MXPMS|Puerto Morelos
CLPNT|Puerto Natales
PRPNU|Puerto Nuevo
VEPZO|Puerto Ordaz
DOPOP|Puerto Plata
GTPRQ|Puerto Quetzal
GTSTC|Puerto Santo Tomás de Castilla
VEPSU|Puerto Sucre
CLWPU|Puerto Williams
INPNQ|Pune
CLPUQ|Punta Arenas
VEPCN|Punta Cardón
CLPGO|Punta Chungo
CLPPD|Punta Padrones
CLPPC|Punta Patache
CRPAS|Puntarenas
GBPFT|Purfleet
CNPUT|Putian
CNQAW|Qianwan
CNQYN|Qingyuan
CNSHP|Qinhuangdao
CNQZJ|Quanzhou
CAQUE|Quebec
GBQUB|Queenborough
MZUEL|Quelimane
CLPTE|Quellón|Puerto Quellón
CLQMC|Quemchi
VNUIH|Qui Nhon
PGRAB|Rabaul
TNRDS|Radès
ILRMG|Ramat Gan
FIRAU|Rauma|Raumo
ITRAN|Ravenna
BRREC|Recife
USRNO|Reno
REREU|Réunion
ISREY|Reykjavík
MXREX|Reynosa
GRRHO|Rhodes
USRIC|Richmond
ARRIC|Rio Cullen
ARRGL|Río Gallegos
ARRGA|Río Grande
DOHAI|Rio Haina
USRBC|Riviera Beach
SARUH|Riyadh
CNRZH|Rizhao
AIRBY|Road Bay
VGRAD|Road Town|Tortola
HNRTB|Roatán
PAPSA|Rodman
CNROQ|Rongqi
DMRSU|Roseau
RUROV|Rostov
USRAJ|Rotterdam
DKRUG|Rungsted
GBRYE|Rye
USSAC|Sacramento
MASFI|Safi
JPSAG|Saganoseki
GPSBH|Saint Barthelemy|St Barthelemy
VISTX|Saint Croix|St Croix
GDSTG|Saint George's|St George's
AGSJO|Saint John's|St John's
USSTL|Saint Louis|St Louis
LCSLU|Saint Lucia|St Lucia
USSTP|Saint Paul|St Paul
VISTT|Saint Thomas|St Thomas
CASCA|Saint-Catharines|St-Catharines
RERUN|Saint-Denis de la Réunion|St-Denis de la Réunion
CASJB|Saint-John|St-John
CASJF|Saint-John's|St-John's
MPSPN|Saipan
JPSKD|Sakaide
JPSMN|Sakaiminato
JPSKT|Sakata
LVSAL|Salacgriva
PESVY|Salaverry
ITSAL|Salerno
MXSCX|Salina Cruz
USSLC|Salt Lake City
BRSAL|Salto Grande
BRSSA|Salvador
IDSRI|Samarinda|Kalimantan
KRSCP|Samcheonpo|Sacheon
TRSSX|Samsun
THSPR|Samut Prakarn
PYSAN|San Antonio
USSAT|San Antonio
ARSAE|San Antonio Este
USSAN|San Diego
TTSFE|San Fernando
CRSJO|San José
PRSJU|San Juan
HNSLO|San Lorenzo
PESNX|San Nicolas
ARSNS|San Nicolás de los Arroyos
ARSPD|San Pedro
DOSPM|San Pedro de Macorís
SVSAL|San Salvador
CISPY|San-Pédro
CNSBU|Sanbu
MYSDK|Sandakan|Sabah
NOSAD|Sandefjord
CNSSH|Sanshan|Nanhai
CNSJQ|Sanshui
BOSRZ|Santa Cruz
ESSPC|Santa Cruz de La Palma
ARSFN|Santa Fe
USSXT|Santa Teresa
ESSDR|Santander
CUSCU|Santiago de Cuba
DOSDQ|Santo Domingo
ESSNR|Santurce
BRSFS|São Francisco do Sul
BRSSO|São Sebastião
STTMS|Sao Tome Island
CASNI|Sarnia
NOSPG|Sarpsborg
CASAK|Saskatoon
JPSEN|Satsumasendai
NOSAU|Sauda
CASSM|Sault-Sainte-Marie
ITSVN|Savona
GBSCA|Scarborough
GBEON|Seaton
IDSRG|Semarang
JPSDJ|Sendai|Miyagi
JPSDS|Sendaishinko
KRSSA|Seosan
KRSEL|Seoul
FRSET|Sète
PTSET|Setúbal
UASVP|Sevastopol
ESSVQ|Sevilla
TNSFA|Sfax
CNSWE|Shanwei
CNSIN|Shatian
GBSHS|Sheerness
GBEIL|Sheildaig
CNSHK|Shekou
CNSNW|Shenwan
JPSBS|Shibushi
JPSKM|Shikama
JPSMZ|Shimizu
JPSHS|Shimonoseki
CNPNY|Shiqiao
CNSDG|Shuidong
CNSUD|Shunde
THSBP|Siam Bangkok Port
MYSBW|Sibu|Sarawak
GBSVT|Silvertown
SESFT|Skellefteå
SESKE|Skelleftehamn
NOSKE|Skien
DZSKI|Skikda|Philippeville
NOSKX|Skogn
JPSDU|Sodegaura
SESOE|Södertälje
THSGZ|Songkhla
CASOR|Sorel
NOSLX|Sortland
JPSMA|Souma
TNSUS|Sousse
USSPT|South Saint Paul
GBSSH|South Shields
BMSOU|Southampton
AOSZA|Soyo
HRSPU|Split
GBSOW|Stanlow
SESTO|Stockholm
USSCK|Stockton
GBYVZ|Stonehouse
CASTC|Stoney Creek
NOSRP|Stord
NOSTM|Straumen
USSUE|Sturgeon Bay
VNSTD|Su Tu Den
TWSUO|Suao
BRSUA|Suape
CASUM|Summerside
GBSUN|Sunderland
SESDL|Sundsvall
IDSEQ|Sungai Pakning|Sumatra
NOSUN|Sunndalsøra
PESUP|Supe
USSUW|Superior
INSTV|Surat
FJSUV|Suva
NOSVE|Svelgen
DKSVE|Svendborg
GBSWA|Swansea
USSXZ|Swartz Creek
PLSZZ|Szczecin
IDTAB|Taboneo
ESTBZ|Tabuenca
USTIW|Tacoma
RUTAG|Taganrog
JPTGO|Tagonoura
CNTAG|Taicang
CNTHG|Taicheng|Taishan
TWTPE|Taipei
CNTAP|Taiping
CNTZO|Taizhou
JPTAK|Takamatsu
PETYL|Talara
CLTTC|Taltal
USTMM|Tamms
USTPA|Tampa
MXTAM|Tampico
VNTTD|Tân Thuan Dông
NOTAE|Tananger
TZTGT|Tanga
MATNG|Tangier
MYTBA|Tanjong Baran
TWTYN|Taoyuan
KITRW|Tarawa
SYTTS|Tartus
MYTWU|Tawau|Sabah
GETBS|Tbilisi
IDTTI|Tebingtinggi
HNTGU|Tegucigalpa
TRTEK|Tekirdag
ILTLV|Tel Aviv-Yafo
HNTEA|Tela
IDTBG|Teluk Betung|Sumatra
NZTKA|Temuka
PTTER|Terceira Island
PYTER|Terport|San Antonio
CATEX|Texada Island
THTPT|Thai prosperity terminal
GBTHP|Thamesport
GRSKG|Thessaloníki
FOTHO|Thorshavn
CATHU|Thunder Bay
CNTXG|Tianjin New
GBTIL|Tilbury
NZTIU|Timaru
NGTIN|Tincan|Lagos
JPTBT|Tobata|Kitakyushu
CLTOQ|Tocopilla
JPTOK|Tokachi
JPTKS|Tokushima
JPTKY|Tokuyama
USTOL|Toledo
JPTMK|Tomakomai
CLTOM|Tomé
USUZF|Tonawanda
JPTND|Tonda
KRTYG|Tongyeong
NOTON|Tønsberg
MXTPB|Topolobampo
ITTRN|Torino
CATOR|Toronto
VGTOV|Tortola
ESTOT|Tortosa
FRTLN|Toulon
AUTSV|Townsville
JPTOY|Toyama
JPTOS|Toyamashinko
JPTHS|Toyohashi
TRTZX|Trabzon
ITTPS|Trapani
SETRG|Trelleborg
CATTC|Trenton
LBKYE|Tripoli
LYTIP|Tripoli
CATRR|Trois-Rivieres|Three Rivers
NOTOS|Tromsø
NOTRD|Trondheim
JPTMI|Tsukumi
JPTRG|Tsuruga
MGTLE|Tulear|Toliara
USTUL|Tulsa
COTCO|Tumaco
TNTUN|Tunis
GBTYN|Tyne
JPUBJ|Ube
SEUDD|Uddevalla
SEUME|Umeå
AEQIW|Umm al Qaiwain
IQUQR|Umm Qasr Port
JPUNT|Unten
ARUSH|Ushuaia
ITVDL|Vado Ligure
CAVLF|Valleyfield
SEVST|Västerås
NLVEL|Velsen
INVVA|Veraval
PTVDC|Viana do Castelo
ITVIA|Viareggio
LCVIF|Vieux Fort
ESVGO|Vigo
USVAB|Virginia Beach
NLVLA|Vlaardingen
GRVOL|Vólos
RUVYP|Vostochnyy Port
RUVYG|Vyborg
JPWAK|Wakayama
NZWAG|Wanganui
CNWAZ|Wanzai
NGWAR|Warri
USOCW|Washington
IEWAT|Waterford
USUGN|Waukegan
DEWED|Wedel
NZWLG|Wellington
CNWNZ|Wenzhou
MYWSP|Westport|Port Klang
NZWRE|Whangarei
GBWDN|Widnes
USILM|Wilmington
CAWNP|Winnipeg
CAWIN|Winona
KPWON|Wonsan
GBWOR|Workington
DEWOR|Worms
CNWUH|Wuhan
CNWHI|Wuhu
CNXIL|Xiaolan
CNXAB|Xinfeng
CNXGA CNXGG|Xingang
CNXIN|Xinhui
CNXIT|Xintang
CNYJI|Yangjiang
CNYPG|Yangpu
CNYZH|Yangzhou
CNYNT CNYTG|Yantai
CNYTN|Yantian
TRYAR|Yarimca
JPYAT|Yatsushiro
JPYWT|Yawata|Kitakyushu
KRYES|Yesan
CNYIC|Yichang
CNYIK|Yingkou
JPYKK|Yokkaichi
JPYOS|Yokosuka
CNYNF|Yunfu
NLZAA|Zaandam
PHZAM|Zamboanga
TZZNZ|Zanzibar
ESZAZ|Zaragoza
ARZAE|Zárate
NLZEW|Zeewolde
CNZJG|Zhangjiagang
CNZQG|Zhaoqing
CNZAP|Zhapu|Zhejiang
CNZHE|Zhenjiang
CNZSN|Zhongshan
CNZUH|Zhuhai`;
