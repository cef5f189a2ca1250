/** True in a checkout, where the code runs from its source; false in the installed package, where it is bundled. */
export const runsFromSource: boolean = import.meta.filename.endsWith('.ts');
