// Made from the server's routes by `npm run generate`.

export interface paths {
    "/v1/airline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The airline's brand, rules and airports, with an ETag. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["AirlineProfile"];
                    };
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/trips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The upcoming trips, soonest first, with an ETag. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            trips: components["schemas"]["Trip"][];
                        };
                    };
                };
                /** @description Unchanged. */
                304: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Adds a booking that was made elsewhere.
         * @description Refused with `booking_not_found`, `name_mismatch` or `already_added`.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        bookingRef: string;
                        lastName: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Trip"];
                    };
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The trips that ended over a day ago, newest first, with an ETag. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            trips: components["schemas"]["Trip"][];
                        };
                    };
                };
                /** @description Unchanged. */
                304: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/trips/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One trip, upcoming or archived. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Trip"];
                    };
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Removes a trip from the account. The booking stays. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/trips/{id}/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Asks the airline for the trip afresh. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Trip"];
                    };
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/livez": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Liveness: the process answers. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Readiness: started, and the database answers. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/openapi.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** This document. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description A problem. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description An RFC 9457 problem document. */
        ProblemInput: {
            title: string;
            status: number;
            /** @description Stable. The app turns it into a sentence. */
            code: string;
            detail: string;
            errors?: {
                /** @description The field, as in `passengers.0.passportExpiry`. */
                path: string;
                code: string;
            }[];
            retryAfterSeconds?: number;
        } & {
            [key: string]: unknown;
        };
        AirportInput: {
            code: string;
            name: string;
            city: string;
            country: string;
            timeZone: string;
            latitude: number;
            longitude: number;
        };
        FlightInput: {
            flightId: string;
            flightNumber: string;
            /** @description The scheduled date at the origin. */
            date: string;
            origin: string;
            destination: string;
            originAirport: components["schemas"]["AirportInput"];
            destinationAirport: components["schemas"]["AirportInput"];
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedDep: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedArr: string;
            estDep: string | null;
            estArr: string | null;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            boardingTime: string;
            gate: string | null;
            terminal: string | null;
            arrivalTerminal: string | null;
            /** @enum {string} */
            flightStatus: "scheduled" | "on_time" | "delayed" | "boarding" | "departed" | "landed" | "cancelled" | "diverted";
            aircraft: string | null;
            operatedBy: {
                code: string;
                name: string;
                checkInUrl: string | null;
            } | null;
            divertedTo: components["schemas"]["AirportInput"] | null;
            /** @enum {string} */
            cause: "unknown" | "airline" | "extraordinary";
            cancelledAt: string | null;
        };
        AirlineProfileInput: {
            brand: {
                name: string;
                code: string;
                homeCountry: string;
                colors: {
                    primary: string;
                    accent: string;
                };
                logoSvg: string;
                contact: {
                    phone: string;
                    email: string;
                    url: string;
                };
            };
            currency: string;
            policy: {
                /** @default {} */
                checkIn?: {
                    /** @default 1440 */
                    opensMinutesBefore?: number;
                    /** @default 45 */
                    closesMinutesBefore?: number;
                };
                /** @default 45 */
                bagDropClosesMinutesBefore?: number;
                /** @default 30 */
                boardingMinutesBefore?: number;
                /** @default 35 */
                minConnectionMinutes?: number;
                /** @default 15 */
                holdMinutes?: number;
                /** @default {} */
                ages?: {
                    /** @default 2 */
                    infantUnder?: number;
                    /** @default 12 */
                    childUnder?: number;
                    /** @default 16 */
                    exitRowFrom?: number;
                };
                /** @default 9 */
                maxAdults?: number;
                /** @default 8 */
                maxChildren?: number;
                /** @default 3 */
                maxExtraBags?: number;
                /** @default [] */
                travelDocuments?: {
                    between: string[];
                    and: string[];
                    /** @enum {string} */
                    document: "none" | "passport_or_identity_card" | "passport";
                }[];
            };
            payments: {
                /** @default null */
                applePay?: {
                    merchantId: string;
                } | null;
                /** @default null */
                googlePay?: {
                    gateway: string;
                    gatewayMerchantId: string;
                    merchantId: string;
                } | null;
            };
            offers: ("fast_track" | "rebooking" | "changes" | "claims" | "assistance")[];
            live: boolean;
            airports: components["schemas"]["AirportInput"][];
            statusCredit: {
                text: string;
                url: string;
            } | null;
        };
        SegmentInput: {
            flightId: string;
            flightNumber: string;
            /** @description The scheduled date at the origin. */
            date: string;
            origin: string;
            destination: string;
            originAirport: components["schemas"]["AirportInput"];
            destinationAirport: components["schemas"]["AirportInput"];
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedDep: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedArr: string;
            estDep: string | null;
            estArr: string | null;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            boardingTime: string;
            gate: string | null;
            terminal: string | null;
            arrivalTerminal: string | null;
            /** @enum {string} */
            flightStatus: "scheduled" | "on_time" | "delayed" | "boarding" | "departed" | "landed" | "cancelled" | "diverted";
            aircraft: string | null;
            operatedBy: {
                code: string;
                name: string;
                checkInUrl: string | null;
            } | null;
            divertedTo: components["schemas"]["AirportInput"] | null;
            /** @enum {string} */
            cause: "unknown" | "airline" | "extraordinary";
            cancelledAt: string | null;
            id: string;
            sliceId: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            checkInOpensAt: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            checkInClosesAt: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            bagDropClosesAt: string;
            /** @enum {string} */
            documentRule: "none" | "passport_or_identity_card" | "passport";
            travellers: {
                passengerId: string;
                /** @enum {string} */
                type: "adult" | "child" | "infant";
                lapOf: string | null;
                exitRowAllowed: boolean;
            }[];
        };
        PassengerInput: {
            id: string;
            title: ("mr" | "ms" | "mrs" | "miss" | "mx" | "dr") | null;
            firstName: string;
            lastName: string;
            /** @enum {string} */
            type: "adult" | "child" | "infant";
            /** @description Null unless the trip is verified. */
            dateOfBirth: string | null;
            assistance: ("wheelchair" | "sight" | "hearing")[];
            documentKind: ("passport" | "identity_card") | null;
            /** @description Masked to its last three characters. Null unless the trip is verified. */
            passportNumber: string | null;
            /** @description Null unless the trip is verified. */
            passportExpiry: string | null;
            /** @description Null unless the trip is verified. */
            passportIssuedOn: string | null;
            /** @description Null unless the trip is verified. */
            nationality: string | null;
        };
        DocumentInput: {
            id: string;
            passengerId: string;
            segmentId: string;
            /** @enum {string} */
            kind: "ticket" | "boarding_pass";
            /** @description The IATA barcode of a pass, or the number of a ticket. */
            barcodeData: string;
            valid: boolean;
            invalidReason: ("reissued" | "rebooked" | "cancelled") | null;
            replacedBy: string | null;
            seatCode: string | null;
            boardingTime: string | null;
            fastTrack: boolean;
            checkedBags: number;
            sequenceNumber: number | null;
            walletSerial: string | null;
            walletPassUrl: string | null;
            issuedAt: string;
        };
        AncillaryInput: {
            /** @description Opaque, safe in a URL, and never reused. */
            id: string;
            /** @enum {string} */
            kind: "seat" | "bag" | "fast_track";
            /** @description Opaque, safe in a URL, and never reused. */
            passengerId: string;
            /** @description Opaque, safe in a URL, and never reused. */
            segmentId: string;
            seatCode: string | null;
            quantity: number;
            /** @description For one. For a seat, all that was paid across changes; 0 if it was assigned. */
            priceMinor: number;
            /** @enum {string} */
            status: "paid" | "refunded";
            currency: string;
        };
        TripInput: {
            id: string;
            bookingRef: string;
            /** @enum {string} */
            source: "booked_in_app" | "added";
            /** @enum {string} */
            status: "confirmed" | "changed" | "cancelled" | "completed";
            autoCheckIn: boolean;
            /** @description When the server's copy last changed. */
            lastSyncedAt: string;
            currency: string;
            /** @description Whether the account has shown more than the reference and a surname. */
            verified: boolean;
            contact: {
                email: string;
                phone: string | null;
            } | null;
            slices: {
                id: string;
                fare: {
                    code: string;
                    name: string;
                    cabin: string;
                    checkedBags: number;
                    cabinBags: number;
                    seatIncluded: boolean;
                    fastTrackIncluded: boolean;
                    /** @description Per paying passenger. Null where changes are not allowed. */
                    changeFeeMinor: number | null;
                    /** @description Per paying passenger. Null where there is no refund. */
                    refundFeeMinor: number | null;
                };
            }[];
            segments: components["schemas"]["SegmentInput"][];
            formerSegments: {
                flightId: string;
                flightNumber: string;
                /** @description The scheduled date at the origin. */
                date: string;
                origin: string;
                destination: string;
                originAirport: components["schemas"]["AirportInput"];
                destinationAirport: components["schemas"]["AirportInput"];
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                schedDep: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                schedArr: string;
                estDep: string | null;
                estArr: string | null;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                boardingTime: string;
                gate: string | null;
                terminal: string | null;
                arrivalTerminal: string | null;
                /** @enum {string} */
                flightStatus: "scheduled" | "on_time" | "delayed" | "boarding" | "departed" | "landed" | "cancelled" | "diverted";
                aircraft: string | null;
                operatedBy: {
                    code: string;
                    name: string;
                    checkInUrl: string | null;
                } | null;
                divertedTo: components["schemas"]["AirportInput"] | null;
                /** @enum {string} */
                cause: "unknown" | "airline" | "extraordinary";
                cancelledAt: string | null;
                id: string;
                sliceId: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                checkInOpensAt: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                checkInClosesAt: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                bagDropClosesAt: string;
                /** @enum {string} */
                documentRule: "none" | "passport_or_identity_card" | "passport";
                travellers: {
                    passengerId: string;
                    /** @enum {string} */
                    type: "adult" | "child" | "infant";
                    lapOf: string | null;
                    exitRowAllowed: boolean;
                }[];
                /** @enum {string} */
                outcome: "replaced" | "refunded";
                /** @enum {string} */
                endedBy: "disruption" | "choice";
                endedAt: string;
            }[];
            passengers: components["schemas"]["PassengerInput"][];
            ancillaries: components["schemas"]["AncillaryInput"][];
            documents: components["schemas"]["DocumentInput"][];
            seatedApart: {
                passengerId: string;
                segmentId: string;
            }[];
            refunds: {
                /** @description Opaque, safe in a URL, and never reused. */
                id: string;
                /** @description Whole minor units of the airline's currency. */
                amountMinor: number;
                /** @enum {string} */
                reason: "disruption" | "cancelled_by_choice" | "extra_not_delivered";
                /** Format: date-time */
                refundedAt: string;
            }[];
            claims: {
                /** @description Opaque, safe in a URL, and never reused. */
                id: string;
                /** @description Opaque, safe in a URL, and never reused. */
                sliceId: string;
                /** @enum {string} */
                status: "received" | "in_review" | "accepted" | "rejected" | "paid";
                /** @description For the whole party, in the currency of the law. */
                amountMinor: number;
                currency: string;
                /** Format: date-time */
                submittedAt: string;
            }[];
        };
        /** @description An RFC 9457 problem document. */
        Problem: {
            title: string;
            status: number;
            /** @description Stable. The app turns it into a sentence. */
            code: string;
            detail: string;
            errors?: {
                /** @description The field, as in `passengers.0.passportExpiry`. */
                path: string;
                code: string;
            }[];
            retryAfterSeconds?: number;
        } & {
            [key: string]: unknown;
        };
        Airport: {
            code: string;
            name: string;
            city: string;
            country: string;
            timeZone: string;
            latitude: number;
            longitude: number;
        };
        Flight: {
            flightId: string;
            flightNumber: string;
            /** @description The scheduled date at the origin. */
            date: string;
            origin: string;
            destination: string;
            originAirport: components["schemas"]["Airport"];
            destinationAirport: components["schemas"]["Airport"];
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedDep: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedArr: string;
            estDep: string | null;
            estArr: string | null;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            boardingTime: string;
            gate: string | null;
            terminal: string | null;
            arrivalTerminal: string | null;
            /** @enum {string} */
            flightStatus: "scheduled" | "on_time" | "delayed" | "boarding" | "departed" | "landed" | "cancelled" | "diverted";
            aircraft: string | null;
            operatedBy: {
                code: string;
                name: string;
                checkInUrl: string | null;
            } | null;
            divertedTo: components["schemas"]["Airport"] | null;
            /** @enum {string} */
            cause: "unknown" | "airline" | "extraordinary";
            cancelledAt: string | null;
        };
        AirlineProfile: {
            brand: {
                name: string;
                code: string;
                homeCountry: string;
                colors: {
                    primary: string;
                    accent: string;
                };
                logoSvg: string;
                contact: {
                    phone: string;
                    email: string;
                    url: string;
                };
            };
            currency: string;
            policy: {
                checkIn: {
                    /** @default 1440 */
                    opensMinutesBefore: number;
                    /** @default 45 */
                    closesMinutesBefore: number;
                };
                /** @default 45 */
                bagDropClosesMinutesBefore: number;
                /** @default 30 */
                boardingMinutesBefore: number;
                /** @default 35 */
                minConnectionMinutes: number;
                /** @default 15 */
                holdMinutes: number;
                ages: {
                    /** @default 2 */
                    infantUnder: number;
                    /** @default 12 */
                    childUnder: number;
                    /** @default 16 */
                    exitRowFrom: number;
                };
                /** @default 9 */
                maxAdults: number;
                /** @default 8 */
                maxChildren: number;
                /** @default 3 */
                maxExtraBags: number;
                /** @default [] */
                travelDocuments: {
                    between: string[];
                    and: string[];
                    /** @enum {string} */
                    document: "none" | "passport_or_identity_card" | "passport";
                }[];
            };
            payments: {
                /** @default null */
                applePay: {
                    merchantId: string;
                } | null;
                /** @default null */
                googlePay: {
                    gateway: string;
                    gatewayMerchantId: string;
                    merchantId: string;
                } | null;
            };
            offers: ("fast_track" | "rebooking" | "changes" | "claims" | "assistance")[];
            live: boolean;
            airports: components["schemas"]["Airport"][];
            statusCredit: {
                text: string;
                url: string;
            } | null;
        };
        Segment: {
            flightId: string;
            flightNumber: string;
            /** @description The scheduled date at the origin. */
            date: string;
            origin: string;
            destination: string;
            originAirport: components["schemas"]["Airport"];
            destinationAirport: components["schemas"]["Airport"];
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedDep: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            schedArr: string;
            estDep: string | null;
            estArr: string | null;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            boardingTime: string;
            gate: string | null;
            terminal: string | null;
            arrivalTerminal: string | null;
            /** @enum {string} */
            flightStatus: "scheduled" | "on_time" | "delayed" | "boarding" | "departed" | "landed" | "cancelled" | "diverted";
            aircraft: string | null;
            operatedBy: {
                code: string;
                name: string;
                checkInUrl: string | null;
            } | null;
            divertedTo: components["schemas"]["Airport"] | null;
            /** @enum {string} */
            cause: "unknown" | "airline" | "extraordinary";
            cancelledAt: string | null;
            id: string;
            sliceId: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            checkInOpensAt: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            checkInClosesAt: string;
            /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
            bagDropClosesAt: string;
            /** @enum {string} */
            documentRule: "none" | "passport_or_identity_card" | "passport";
            travellers: {
                passengerId: string;
                /** @enum {string} */
                type: "adult" | "child" | "infant";
                lapOf: string | null;
                exitRowAllowed: boolean;
            }[];
        };
        Passenger: {
            id: string;
            title: ("mr" | "ms" | "mrs" | "miss" | "mx" | "dr") | null;
            firstName: string;
            lastName: string;
            /** @enum {string} */
            type: "adult" | "child" | "infant";
            /** @description Null unless the trip is verified. */
            dateOfBirth: string | null;
            assistance: ("wheelchair" | "sight" | "hearing")[];
            documentKind: ("passport" | "identity_card") | null;
            /** @description Masked to its last three characters. Null unless the trip is verified. */
            passportNumber: string | null;
            /** @description Null unless the trip is verified. */
            passportExpiry: string | null;
            /** @description Null unless the trip is verified. */
            passportIssuedOn: string | null;
            /** @description Null unless the trip is verified. */
            nationality: string | null;
        };
        Document: {
            id: string;
            passengerId: string;
            segmentId: string;
            /** @enum {string} */
            kind: "ticket" | "boarding_pass";
            /** @description The IATA barcode of a pass, or the number of a ticket. */
            barcodeData: string;
            valid: boolean;
            invalidReason: ("reissued" | "rebooked" | "cancelled") | null;
            replacedBy: string | null;
            seatCode: string | null;
            boardingTime: string | null;
            fastTrack: boolean;
            checkedBags: number;
            sequenceNumber: number | null;
            walletSerial: string | null;
            walletPassUrl: string | null;
            issuedAt: string;
        };
        Ancillary: {
            /** @description Opaque, safe in a URL, and never reused. */
            id: string;
            /** @enum {string} */
            kind: "seat" | "bag" | "fast_track";
            /** @description Opaque, safe in a URL, and never reused. */
            passengerId: string;
            /** @description Opaque, safe in a URL, and never reused. */
            segmentId: string;
            seatCode: string | null;
            quantity: number;
            /** @description For one. For a seat, all that was paid across changes; 0 if it was assigned. */
            priceMinor: number;
            /** @enum {string} */
            status: "paid" | "refunded";
            currency: string;
        };
        Trip: {
            id: string;
            bookingRef: string;
            /** @enum {string} */
            source: "booked_in_app" | "added";
            /** @enum {string} */
            status: "confirmed" | "changed" | "cancelled" | "completed";
            autoCheckIn: boolean;
            /** @description When the server's copy last changed. */
            lastSyncedAt: string;
            currency: string;
            /** @description Whether the account has shown more than the reference and a surname. */
            verified: boolean;
            contact: {
                email: string;
                phone: string | null;
            } | null;
            slices: {
                id: string;
                fare: {
                    code: string;
                    name: string;
                    cabin: string;
                    checkedBags: number;
                    cabinBags: number;
                    seatIncluded: boolean;
                    fastTrackIncluded: boolean;
                    /** @description Per paying passenger. Null where changes are not allowed. */
                    changeFeeMinor: number | null;
                    /** @description Per paying passenger. Null where there is no refund. */
                    refundFeeMinor: number | null;
                };
            }[];
            segments: components["schemas"]["Segment"][];
            formerSegments: {
                flightId: string;
                flightNumber: string;
                /** @description The scheduled date at the origin. */
                date: string;
                origin: string;
                destination: string;
                originAirport: components["schemas"]["Airport"];
                destinationAirport: components["schemas"]["Airport"];
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                schedDep: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                schedArr: string;
                estDep: string | null;
                estArr: string | null;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                boardingTime: string;
                gate: string | null;
                terminal: string | null;
                arrivalTerminal: string | null;
                /** @enum {string} */
                flightStatus: "scheduled" | "on_time" | "delayed" | "boarding" | "departed" | "landed" | "cancelled" | "diverted";
                aircraft: string | null;
                operatedBy: {
                    code: string;
                    name: string;
                    checkInUrl: string | null;
                } | null;
                divertedTo: components["schemas"]["Airport"] | null;
                /** @enum {string} */
                cause: "unknown" | "airline" | "extraordinary";
                cancelledAt: string | null;
                id: string;
                sliceId: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                checkInOpensAt: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                checkInClosesAt: string;
                /** @description With the airport's own offset: 2027-03-28T10:00:00+02:00. */
                bagDropClosesAt: string;
                /** @enum {string} */
                documentRule: "none" | "passport_or_identity_card" | "passport";
                travellers: {
                    passengerId: string;
                    /** @enum {string} */
                    type: "adult" | "child" | "infant";
                    lapOf: string | null;
                    exitRowAllowed: boolean;
                }[];
                /** @enum {string} */
                outcome: "replaced" | "refunded";
                /** @enum {string} */
                endedBy: "disruption" | "choice";
                endedAt: string;
            }[];
            passengers: components["schemas"]["Passenger"][];
            ancillaries: components["schemas"]["Ancillary"][];
            documents: components["schemas"]["Document"][];
            seatedApart: {
                passengerId: string;
                segmentId: string;
            }[];
            refunds: {
                /** @description Opaque, safe in a URL, and never reused. */
                id: string;
                /** @description Whole minor units of the airline's currency. */
                amountMinor: number;
                /** @enum {string} */
                reason: "disruption" | "cancelled_by_choice" | "extra_not_delivered";
                /** Format: date-time */
                refundedAt: string;
            }[];
            claims: {
                /** @description Opaque, safe in a URL, and never reused. */
                id: string;
                /** @description Opaque, safe in a URL, and never reused. */
                sliceId: string;
                /** @enum {string} */
                status: "received" | "in_review" | "accepted" | "rejected" | "paid";
                /** @description For the whole party, in the currency of the law. */
                amountMinor: number;
                currency: string;
                /** Format: date-time */
                submittedAt: string;
            }[];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
