прийо́м: The usual word for a doctor's appointment, in all the standard dictionaries; the spelling dictionary lacks it.
чисть: The standard imperative of чи́стити, which the spelling dictionary has; the table's form is an older one.
чи́стьмо: The standard imperative of чи́стити, which the spelling dictionary has; the table's form is an older one.
чи́стьте: The standard imperative of чи́стити, which the spelling dictionary has; the table's form is an older one.
підні́мешся: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
підні́меться: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
підні́мемося: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
підні́метеся: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
підні́муться: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
підніми́ся: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
піднімі́мося: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
піднімі́ться: Підня́тися is stressed as підня́ти is (підніму́, підні́меш, підніми́); the table misplaces the stress.
гроза́: Гроза́, a thunderstorm, is stressed on the ending in the singular.
грозі́: Гроза́, a thunderstorm, is stressed on the ending in the singular.
грозу́: Гроза́, a thunderstorm, is stressed on the ending in the singular.
грозо́ю: Гроза́, a thunderstorm, is stressed on the ending in the singular.
гро́зо: The vocative of a noun with this stress pattern moves the stress to the stem, as in се́стро.
