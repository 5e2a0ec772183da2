/**
 * Words and phrases that mean the same in any item's name, a group to a line. They serve an operator's list too.
 * A name for one product only belongs in its family's `aka`.
 */
export default `
spanner, wrench
coverall, boiler suit, overall
stainless, stainless steel, ss, sus, inox, sst, st steel, s steel, aisi
galvanised, galv, gi, hdg, hot dip galvanised
zinc plated, zp, bzp, electro galvanised
mild steel, ms, carbon steel
cast iron, ci
aluminium, aluminum, alu
polypropylene, pp, polyprop
polyethylene, polythene, pe
polyurethane, pu
nylon, polyamide
ptfe, teflon
nitrile, nbr, buna
viton, fkm, fpm
fibreglass, glass fibre, grp, frp
acrylic, perspex, plexiglass
silicone, silicon
wood, wooden, timber
grey, gray
mould, mold
tyre, tire
vice, vise
disc, disk
gauge, gage
calliper, caliper
adaptor, adapter
draught, draft
jewellers, jewelers
chilli, chili, chile
yoghurt, yogurt
hexagon, hex, hexagonal
allen, hexagon socket, hex socket, socket head
countersunk, csk
torch, flashlight
lamp, bulb, light bulb
earth, earthing, grounding
pneumatic, air driven, air operated, air powered
electric, electrical, elec
cordless, battery operated, battery powered
aerosol, spray
canned, tinned, in tin, tin, can
minced, ground, mince
frozen, frz, frzn
dried, dry
boneless, bnls, bl, b less
prawn, shrimp
aubergine, eggplant, brinjal
courgette, zucchini
coriander, cilantro
biscuit, cookie
sweets, candy
assortment, assorted, asstd, asst, mixed
set, kit, assortment
adhesive, glue
jointing, gasket
non return, check, nr
coupling, coupler
clip, clamp
pail, bucket
rubbish, garbage, trash, refuse, waste
toilet, wc, lavatory
tap, faucet
washbasin, basin, sink
refrigerator, fridge
trousers, pants
boots, shoes
spectacles, glasses
high visibility, hi vis, hi viz, high vis
heavy duty, hd
extra large, xl
lubricating, lube, lub
hydraulic, hyd
starboard, stbd
engine room, er
galley, kitchen
petrol, gasoline
kerosene, paraffin
antifouling, anti fouling, af
non slip, anti slip, non skid, anti skid
explosion proof, flameproof, intrinsically safe, atex, ex proof, ex
waterproof, watertight
heat resistant, high temperature, high temp, heatproof, heat resisting
general purpose, multipurpose, all purpose, gp
self adhesive, sticky
clear, transparent
schedule, sch
wll, swl
large, big
zz, 2z
2rs, 2rs1, 2rsh, 2rsr, ddu, llu
double, twin
grated, shredded
head, hd
bearing, brg
valve, vlv, vv
biological, bio
karabiner, carabiner
smoke lens, dark, tinted
black, blk
white, wht
tablets, tabs
mounted, mtd
greased, greasy
quick setting, quick drying, fast drying, rapid
normally closed, nc
pork, pig
fillet, filet
hardback, hard cover, hardcover, hardbound
diaphragm, membrane
zip, ziploc, ziplock, zipper
trotters, feet
second, 2nd
first, 1st
square, sq
flame retardant, fire retardant, fire resistant, flame resistant, fr
mutton, lamb
triangular, triangle
rectangular, rectangle
conical, cone
fluorescent, fluoro
temperature, temp
molybdenum, moly
fresh water, fw
sea water, sw
chequer, chequered, checker, checkered
`;
