-- Written by `npm run fixture`. All data is fictional.

CREATE TABLE public.events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    title text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    type text NOT NULL,
    region text NOT NULL,
    district text NOT NULL,
    venue_name text NOT NULL,
    venue_area text NOT NULL,
    address text,
    approx_lat double precision NOT NULL,
    approx_lng double precision NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    apply_until timestamp(3) with time zone NOT NULL,
    answer_by timestamp(3) with time zone NOT NULL,
    conditions text NOT NULL,
    fee_krw integer NOT NULL,
    refund_rules jsonb NOT NULL,
    capacity integer NOT NULL,
    approved_count integer DEFAULT 0 NOT NULL,
    female_capacity integer,
    female_approved integer DEFAULT 0 NOT NULL,
    female_fee_krw integer,
    female_born_from integer,
    female_born_to integer,
    male_capacity integer,
    male_approved integer DEFAULT 0 NOT NULL,
    male_fee_krw integer,
    male_born_from integer,
    male_born_to integer,
    photo_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    status text NOT NULL,
    cancel_reason text,
    hidden boolean DEFAULT false NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    terms_version integer DEFAULT 1 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    approval text DEFAULT 'review'::text NOT NULL,
    waiting_list boolean DEFAULT false NOT NULL,
    questions jsonb DEFAULT '[]'::jsonb NOT NULL,
    door_fee_krw integer DEFAULT 0 NOT NULL,
    female_door_fee_krw integer,
    male_door_fee_krw integer,
    refund_in_review boolean DEFAULT false NOT NULL,
    address_public boolean DEFAULT false NOT NULL,
    series_id uuid,
    female_held integer DEFAULT 0 NOT NULL,
    male_held integer DEFAULT 0 NOT NULL,
    CONSTRAINT events_approval_check CHECK ((approval = ANY (ARRAY['review'::text, 'instant'::text]))),
    CONSTRAINT events_capacity_check CHECK ((capacity > 0)),
    CONSTRAINT events_check CHECK ((ends_at > starts_at)),
    CONSTRAINT events_check1 CHECK ((apply_until <= ends_at)),
    CONSTRAINT events_check2 CHECK ((answer_by <= ends_at)),
    CONSTRAINT events_door_fee_krw_check CHECK ((door_fee_krw >= 0)),
    CONSTRAINT events_fee_krw_check CHECK ((fee_krw >= 0)),
    CONSTRAINT events_female_door_fee_krw_check CHECK ((female_door_fee_krw >= 0)),
    CONSTRAINT events_female_fee_krw_check CHECK ((female_fee_krw >= 0)),
    CONSTRAINT events_male_door_fee_krw_check CHECK ((male_door_fee_krw >= 0)),
    CONSTRAINT events_male_fee_krw_check CHECK ((male_fee_krw >= 0)),
    CONSTRAINT events_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'open'::text, 'closed'::text, 'cancelled'::text, 'finished'::text]))),
    CONSTRAINT events_type_check CHECK ((type = ANY (ARRAY['solo_party'::text, 'rotation_date'::text, 'solo_bar'::text, 'guesthouse'::text]))),
    CONSTRAINT gender_seats_add_up CHECK (((num_nulls(female_capacity, male_capacity) <> 1) AND ((female_capacity + male_capacity) = capacity))),
    CONSTRAINT never_overheld CHECK (((LEAST(female_held, male_held) >= 0) AND (((approved_count + female_held) + male_held) <= capacity) AND ((female_approved + female_held) <= COALESCE(female_capacity, capacity)) AND ((male_approved + male_held) <= COALESCE(male_capacity, capacity)))),
    CONSTRAINT never_oversold CHECK (((approved_count = (female_approved + male_approved)) AND (approved_count <= capacity) AND ((female_approved >= 0) AND (female_approved <= COALESCE(female_capacity, capacity))) AND ((male_approved >= 0) AND (male_approved <= COALESCE(male_capacity, capacity)))))
);
CREATE FUNCTION public.agreed_to(e public.events) RETURNS jsonb
    LANGUAGE sql STABLE
    AS $$
      select jsonb_build_object(
        'startsAt', e.starts_at, 'endsAt', e.ends_at, 'type', e.type,
        'region', e.region, 'district', e.district,
        'venueName', e.venue_name, 'venueArea', e.venue_area, 'address', e.address,
        'approxLat', e.approx_lat, 'approxLng', e.approx_lng)
    $$;
CREATE FUNCTION public.last_guest_number(event uuid) RETURNS integer
    LANGUAGE plpgsql
    AS $$
    begin
      return (select coalesce(max(guest_number), 0) from applications where event_id = event);
    end $$;
CREATE FUNCTION public.log_listing_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      begin
        insert into listing_changes (subject_id) values (coalesce(new.id, old.id));
        return null;
      end $$;
CREATE FUNCTION public.read_author_hidden() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      -- The lock makes a review and the hiding of its author take turns.
      select hidden into new.author_hidden from users where id = new.user_id for share;
      return new;
    end $$;
CREATE FUNCTION public.read_event_start() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      select e.starts_at, agreed_to(e) into new.event_starts_at, new.agreed
      from events e where e.id = new.event_id;
      return new;
    end $$;
CREATE FUNCTION public.revise_check_in() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      new.check_in_revision := old.check_in_revision + 1;
      return new;
    end $$;
CREATE FUNCTION public.search_form(text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN translate(NORMALIZE(regexp_replace(NORMALIZE($1, NFKD), '[\u0300-\u036f \t\r\n]'::text, ''::text, 'g'::text), NFC), 'ςABCDEFGHIJKLMNOPQRSTUVWXYZÆØÐÞŒŁĐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ'::text, 'σabcdefghijklmnopqrstuvwxyzæøðþœłđαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюя'::text);
CREATE FUNCTION public.spread_author_hidden() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      update reviews set author_hidden = new.hidden where user_id = new.id;
      return null;
    end $$;
CREATE FUNCTION public.spread_event_start() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      update applications set event_starts_at = new.starts_at where event_id = new.id;
      return null;
    end $$;
CREATE FUNCTION public.tally_reviews() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    declare
      direction integer := tg_argv[0];
    begin
      update businesses b
      set rating_sum = b.rating_sum + direction * t.rating_sum,
        review_count = b.review_count + direction * t.review_count
      from (
        select business_id, sum(rating) as rating_sum, count(*) as review_count
        from changed where visible group by business_id
      ) t
      where b.id = t.business_id;
      return null;
    end $$;
CREATE TABLE public.application_steps (
    application_id uuid NOT NULL,
    seq bigint NOT NULL,
    kind text NOT NULL,
    actor_id uuid,
    amount_krw integer,
    at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.application_steps ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.application_steps_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.applications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    event_id uuid NOT NULL,
    event_starts_at timestamp(3) with time zone NOT NULL,
    user_id uuid NOT NULL,
    message text,
    status text NOT NULL,
    end_reason text,
    fee_krw integer NOT NULL,
    refund_rules jsonb NOT NULL,
    conditions text NOT NULL,
    full_refund_offered boolean DEFAULT false NOT NULL,
    check_in_code text NOT NULL,
    checked_in_at timestamp(3) with time zone,
    review_since timestamp(3) with time zone,
    ended_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    checked_in_by uuid,
    check_in_scan_id uuid,
    door_fee_krw integer DEFAULT 0 NOT NULL,
    refund_in_review boolean DEFAULT false NOT NULL,
    questions jsonb DEFAULT '[]'::jsonb NOT NULL,
    answers jsonb DEFAULT '[]'::jsonb NOT NULL,
    agreed jsonb,
    held_until timestamp(3) with time zone,
    wait_until timestamp(3) with time zone,
    line_seq bigint,
    guest_number integer,
    host_reason text,
    check_in_revision integer DEFAULT 0 NOT NULL,
    CONSTRAINT applications_check_in_code_check CHECK ((check_in_code ~ '^[0-9a-f]{32}$'::text)),
    CONSTRAINT applications_door_fee_krw_check CHECK ((door_fee_krw >= 0)),
    CONSTRAINT applications_fee_krw_check CHECK ((fee_krw >= 0)),
    CONSTRAINT applications_status_check CHECK ((status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text, 'approved'::text, 'rejected'::text, 'cancelled'::text, 'refunded'::text])))
);
ALTER TABLE public.applications ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.applications_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.audit_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    operator_id uuid,
    action text NOT NULL,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    details jsonb DEFAULT '{}'::jsonb NOT NULL,
    submission text,
    at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL
);
CREATE TABLE public.banners (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    title text NOT NULL,
    subtitle text,
    title_en text,
    subtitle_en text,
    photo_id uuid,
    target jsonb NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    "position" integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT banners_check CHECK ((ends_at > starts_at))
);
CREATE TABLE public.bans (
    business_id uuid NOT NULL,
    user_id uuid NOT NULL,
    reason text,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT blocks_check CHECK ((blocked_id <> blocker_id))
);
CREATE TABLE public.businesses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    region text NOT NULL,
    legal_name text,
    representative text,
    registration_number text,
    mail_order_number text,
    address text,
    phone text,
    email text,
    logo_photo_id uuid,
    rating_sum integer DEFAULT 0 NOT NULL,
    review_count integer DEFAULT 0 NOT NULL,
    rating_avg double precision GENERATED ALWAYS AS (COALESCE(round(((rating_sum)::numeric / (NULLIF(review_count, 0))::numeric), 2), (0)::numeric)) STORED,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_subject text,
    nickname text,
    birth_date date,
    birth_year integer GENERATED ALWAYS AS (EXTRACT(year FROM birth_date)) STORED,
    gender text,
    business_id uuid,
    hidden boolean DEFAULT false NOT NULL,
    terms_accepted_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    suspended_at timestamp(3) with time zone,
    deleted_at timestamp(3) with time zone,
    door_only boolean DEFAULT false NOT NULL,
    staff_role text GENERATED ALWAYS AS (
CASE
    WHEN (business_id IS NULL) THEN NULL::text
    WHEN door_only THEN 'door'::text
    ELSE 'manager'::text
END) STORED,
    CONSTRAINT profile_until_deleted CHECK ((num_nulls(auth_subject, nickname, birth_date, gender) =
CASE
    WHEN (deleted_at IS NULL) THEN 0
    ELSE 4
END)),
    CONSTRAINT users_gender_check CHECK ((gender = ANY (ARRAY['female'::text, 'male'::text])))
);
CREATE VIEW public.chat_members AS
 SELECT e.id AS room_id,
    u.id AS user_id,
    true AS is_staff,
    e.created_at AS joined_at,
    e.starts_at
   FROM (public.events e
     JOIN public.users u ON ((u.business_id = e.business_id)))
  WHERE ((e.status <> 'draft'::text) AND (u.deleted_at IS NULL))
UNION ALL
 SELECT e.id AS room_id,
    u.id AS user_id,
    false AS is_staff,
    a.created_at AS joined_at,
    a.event_starts_at AS starts_at
   FROM ((public.applications a
     JOIN public.events e ON ((e.id = a.event_id)))
     JOIN public.users u ON ((u.id = a.user_id)))
  WHERE ((a.status = 'approved'::text) AND (e.status <> 'cancelled'::text) AND (u.deleted_at IS NULL) AND (u.business_id IS DISTINCT FROM e.business_id));
CREATE TABLE public.chat_reads (
    user_id uuid NOT NULL,
    room_id uuid NOT NULL,
    read_seq integer NOT NULL
);
CREATE TABLE public.chat_rooms (
    id uuid NOT NULL,
    last_seq integer NOT NULL,
    revision integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.checkouts (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    application_id uuid NOT NULL,
    checkout_ref text,
    return_url text NOT NULL,
    language text NOT NULL,
    page_data jsonb,
    return_digest text,
    expires_at timestamp(3) with time zone NOT NULL,
    keeps_hold boolean NOT NULL,
    tried_at timestamp with time zone DEFAULT now() NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL
);
ALTER TABLE public.checkouts ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.checkouts_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.door_log (
    id bigint NOT NULL,
    event_id uuid NOT NULL,
    application_id uuid,
    staff_id uuid NOT NULL,
    result text NOT NULL,
    method text NOT NULL,
    offline boolean DEFAULT false NOT NULL,
    scan_id uuid,
    happened_at timestamp(3) with time zone NOT NULL,
    device_id uuid,
    CONSTRAINT door_log_method_check CHECK ((method = ANY (ARRAY['qr'::text, 'code'::text, 'list'::text])))
);
ALTER TABLE public.door_log ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.door_log_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.follows (
    user_id uuid NOT NULL,
    business_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    outcome jsonb,
    named_ids jsonb GENERATED ALWAYS AS (NULLIF(jsonb_path_query_array(outcome, 'strict $.**?(exists (@."nickname")).*?(@ like_regex "^[0-9a-f-]{36}$")'::jsonpath), '[]'::jsonb)) STORED,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE SEQUENCE public.line_order
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.line_order OWNED BY public.applications.line_seq;
CREATE TABLE public.listing_changes (
    seq bigint NOT NULL,
    mark uuid DEFAULT gen_random_uuid() NOT NULL,
    subject_id uuid,
    xid xid8 DEFAULT pg_current_xact_id() NOT NULL
);
ALTER TABLE public.listing_changes ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.listing_changes_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    room_id uuid NOT NULL,
    seq integer NOT NULL,
    sender_id uuid NOT NULL,
    from_staff boolean NOT NULL,
    client_id text NOT NULL,
    text text NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.meta (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    target_id uuid NOT NULL,
    actor_id uuid,
    data jsonb NOT NULL,
    from_seq integer,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.operator_sessions (
    token_hash text NOT NULL,
    operator_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    notice text,
    confirmed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.operators (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    password_hash text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    totp_seed text,
    totp_step integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    application_id uuid NOT NULL,
    user_id uuid NOT NULL,
    amount_krw integer NOT NULL,
    status text NOT NULL,
    method_token text,
    method text,
    provider_ref text,
    failure_reason text,
    refunded_krw integer DEFAULT 0 NOT NULL,
    refund_owed_krw integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    paid_at timestamp(3) with time zone,
    tried_at timestamp with time zone DEFAULT now() NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    checkout_ref text,
    turn_id uuid,
    turn_until timestamp with time zone DEFAULT '1970-01-01 00:00:00+00'::timestamp with time zone NOT NULL,
    refunded_by_hand_krw integer DEFAULT 0 NOT NULL,
    CONSTRAINT never_over_refunded CHECK (((refunded_krw + refund_owed_krw) <=
CASE
    WHEN (status = ANY (ARRAY['authorized'::text, 'failed'::text])) THEN 0
    ELSE amount_krw
END)),
    CONSTRAINT payments_amount_krw_check CHECK ((amount_krw > 0)),
    CONSTRAINT payments_refund_owed_krw_check CHECK ((refund_owed_krw >= 0)),
    CONSTRAINT payments_refunded_krw_check CHECK ((refunded_krw >= 0)),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['authorized'::text, 'captured'::text, 'failed'::text, 'refunded'::text, 'partially_refunded'::text])))
);
ALTER TABLE public.payments ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.payments_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.photos (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid,
    check_at timestamp(3) with time zone NOT NULL,
    seen_in_use boolean DEFAULT false NOT NULL,
    list_image bytea NOT NULL,
    full_image bytea NOT NULL
);
ALTER TABLE ONLY public.photos ALTER COLUMN list_image SET STORAGE EXTERNAL;
ALTER TABLE ONLY public.photos ALTER COLUMN full_image SET STORAGE EXTERNAL;
CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    session_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    rotated_at timestamp(3) with time zone
);
CREATE TABLE public.refunds (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    payment_id uuid NOT NULL,
    amount_krw integer NOT NULL,
    reason text NOT NULL,
    status text DEFAULT 'owed'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    paid_at timestamp(3) with time zone,
    tried_at timestamp with time zone DEFAULT now() NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    last_failure text,
    sent_at timestamp with time zone,
    CONSTRAINT refunds_amount_krw_check CHECK ((amount_krw > 0)),
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['owed'::text, 'paid'::text])))
);
ALTER TABLE public.refunds ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.refunds_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    reporter_id uuid NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    author_id uuid,
    snapshot jsonb DEFAULT '{}'::jsonb NOT NULL,
    counts_towards_hiding boolean DEFAULT true NOT NULL,
    reason text NOT NULL,
    detail text,
    status text DEFAULT 'open'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone,
    CONSTRAINT reports_reason_check CHECK ((reason = ANY (ARRAY['abuse'::text, 'sexual'::text, 'spam'::text, 'fraud'::text, 'other'::text]))),
    CONSTRAINT reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'actioned'::text, 'dismissed'::text]))),
    CONSTRAINT reports_target_type_check CHECK ((target_type = ANY (ARRAY['user'::text, 'message'::text, 'review'::text, 'event'::text])))
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    application_id uuid NOT NULL,
    event_id uuid NOT NULL,
    business_id uuid NOT NULL,
    user_id uuid NOT NULL,
    rating integer NOT NULL,
    text text NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    author_hidden boolean DEFAULT false NOT NULL,
    visible boolean GENERATED ALWAYS AS (((NOT hidden) AND (NOT author_hidden))) STORED,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT reviews_rating_check CHECK (((rating >= 1) AND (rating <= 5)))
);
CREATE TABLE public.saved_events (
    user_id uuid NOT NULL,
    event_id uuid NOT NULL
);
CREATE TABLE public.seat_alerts (
    event_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.sent_reminders (
    application_id uuid NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    hours_before integer NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.staff_invites (
    code_hash text NOT NULL,
    business_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    used_by uuid,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    staff_role text DEFAULT 'manager'::text NOT NULL,
    invited_by uuid,
    CONSTRAINT staff_invites_staff_role_check CHECK ((staff_role = ANY (ARRAY['manager'::text, 'door'::text])))
);
CREATE TABLE public.suspended_subjects (
    subject_hash text NOT NULL,
    user_id uuid NOT NULL
);
CREATE VIEW public.viewers AS
 SELECT s.id AS session_id,
    u.id,
    u.nickname,
    u.gender,
    u.birth_year,
    u.business_id,
    u.staff_role
   FROM (public.sessions s
     JOIN public.users u ON ((u.id = s.user_id)))
  WHERE ((u.suspended_at IS NULL) AND (u.deleted_at IS NULL));
CREATE TABLE public.waiting_notices (
    event_id uuid NOT NULL,
    sent_count integer NOT NULL
);
INSERT INTO public.application_steps OVERRIDING SYSTEM VALUE VALUES
	('c0b0db04-5298-494c-bffa-c06ef4a9c82c', 1, 'applied', '1029986b-3107-46c9-97a6-0e8dd41dbed9', NULL, '2027-03-01 03:00:00+00'),
	('c0b0db04-5298-494c-bffa-c06ef4a9c82c', 2, 'approved', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', NULL, '2027-03-01 03:00:00+00'),
	('32e63198-37b5-4ac7-8279-ec600c183ec7', 3, 'applied', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3', NULL, '2027-03-01 03:00:00+00'),
	('32e63198-37b5-4ac7-8279-ec600c183ec7', 4, 'approved', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', NULL, '2027-03-01 03:00:00+00'),
	('0a624b92-c090-48fb-ad2a-9265e0d57705', 5, 'applied', '1029986b-3107-46c9-97a6-0e8dd41dbed9', NULL, '2027-03-01 07:00:00+00'),
	('0a624b92-c090-48fb-ad2a-9265e0d57705', 6, 'paid', NULL, 30000, '2027-03-01 07:00:00+00'),
	('0a624b92-c090-48fb-ad2a-9265e0d57705', 7, 'approved', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', NULL, '2027-03-01 07:00:00+00'),
	('0a624b92-c090-48fb-ad2a-9265e0d57705', 8, 'refund_started', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', 5000, '2027-03-01 07:00:00+00'),
	('0a624b92-c090-48fb-ad2a-9265e0d57705', 9, 'partly_refunded', NULL, 5000, '2027-03-01 07:00:00+00'),
	('171b856e-d42b-4da3-863e-58c003a0c4a7', 10, 'applied', 'ecaa82c8-39dd-4825-baa1-5d94d834476c', NULL, '2027-03-01 07:00:00+00'),
	('171b856e-d42b-4da3-863e-58c003a0c4a7', 11, 'paid', NULL, 30000, '2027-03-01 07:00:00+00'),
	('171b856e-d42b-4da3-863e-58c003a0c4a7', 12, 'declined', 'b5ff7ab7-b2ff-4a28-be1a-ca43b7314aef', 30000, '2027-03-01 07:00:00+00'),
	('171b856e-d42b-4da3-863e-58c003a0c4a7', 13, 'refund_started', 'b5ff7ab7-b2ff-4a28-be1a-ca43b7314aef', 30000, '2027-03-01 07:00:00+00');
INSERT INTO public.applications OVERRIDING SYSTEM VALUE VALUES
	('c0b0db04-5298-494c-bffa-c06ef4a9c82c', 1, '8d7603ac-1452-4fab-aa89-03047d15baec', '2027-03-01 04:00:00+00', '1029986b-3107-46c9-97a6-0e8dd41dbed9', NULL, 'approved', NULL, 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '8c9eca82d74a11ecbd97f352d06d53aa', '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, '2027-03-01 03:00:00+00', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', NULL, 0, false, '[]', '[]', '{"type": "solo_party", "endsAt": "2027-03-01T07:00:00+00:00", "region": "seoul", "address": null, "district": "seoul-gangnam", "startsAt": "2027-03-01T04:00:00+00:00", "approxLat": 37.5, "approxLng": 127.04, "venueArea": "역삼동", "venueName": "라운지 달빛"}', NULL, NULL, NULL, 1, NULL, 1),
	('32e63198-37b5-4ac7-8279-ec600c183ec7', 2, '8d7603ac-1452-4fab-aa89-03047d15baec', '2027-03-01 04:00:00+00', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3', NULL, 'approved', NULL, 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, 'bc7352ee1642b58d77beeb20db3b659a', '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, '2027-03-01 03:00:00+00', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', NULL, 0, false, '[]', '[]', '{"type": "solo_party", "endsAt": "2027-03-01T07:00:00+00:00", "region": "seoul", "address": null, "district": "seoul-gangnam", "startsAt": "2027-03-01T04:00:00+00:00", "approxLat": 37.5, "approxLng": 127.04, "venueArea": "역삼동", "venueName": "라운지 달빛"}', NULL, NULL, NULL, 2, NULL, 1),
	('0a624b92-c090-48fb-ad2a-9265e0d57705', 3, '27af359c-e6ef-413e-b7a8-41d05baa003b', '2027-03-05 11:00:00+00', '1029986b-3107-46c9-97a6-0e8dd41dbed9', NULL, 'approved', NULL, 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '8161c5d4179e0ef3f52c5dcad084dbf7', NULL, '2027-03-01 07:00:00+00', NULL, '2027-03-01 07:00:00+00', NULL, NULL, 0, false, '[]', '[]', '{"type": "solo_party", "endsAt": "2027-03-05T14:00:00+00:00", "region": "seoul", "address": null, "district": "seoul-gangnam", "startsAt": "2027-03-05T11:00:00+00:00", "approxLat": 37.5, "approxLng": 127.04, "venueArea": "역삼동", "venueName": "라운지 달빛"}', NULL, NULL, NULL, 1, NULL, 0),
	('171b856e-d42b-4da3-863e-58c003a0c4a7', 4, '09b49d34-7cf5-4aa9-aac3-a105d5ec11e0', '2027-03-05 11:00:00+00', 'ecaa82c8-39dd-4825-baa1-5d94d834476c', NULL, 'rejected', 'declined', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '279aa9dbbe8220c29818da6f7aee8fa4', NULL, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL, 0, false, '[]', '[]', '{"type": "solo_party", "endsAt": "2027-03-05T14:00:00+00:00", "region": "seoul", "address": null, "district": "seoul-gangnam", "startsAt": "2027-03-05T11:00:00+00:00", "approxLat": 37.5, "approxLng": 127.04, "venueArea": "역삼동", "venueName": "라운지 달빛"}', NULL, NULL, NULL, NULL, NULL, 0);
INSERT INTO public.blocks VALUES
	('1029986b-3107-46c9-97a6-0e8dd41dbed9', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3', '2027-03-01 07:00:00+00');
INSERT INTO public.businesses VALUES
	('08e6106d-47b5-4ede-a626-2634aa9149ca', '달빛살롱', '', 'seoul', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 8, 2, DEFAULT, '2027-03-01 03:00:00+00'),
	('a44d8b8d-22bc-445f-9248-e86e389e9c9d', '달빛살롱', '', 'seoul', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, 0, DEFAULT, '2027-03-01 07:00:00+00');
INSERT INTO public.chat_reads VALUES
	('1029986b-3107-46c9-97a6-0e8dd41dbed9', '27af359c-e6ef-413e-b7a8-41d05baa003b', 1);
INSERT INTO public.chat_rooms VALUES
	('27af359c-e6ef-413e-b7a8-41d05baa003b', 1, 0);
INSERT INTO public.door_log OVERRIDING SYSTEM VALUE VALUES
	(1, '8d7603ac-1452-4fab-aa89-03047d15baec', 'c0b0db04-5298-494c-bffa-c06ef4a9c82c', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', 'admitted', 'qr', false, NULL, '2027-03-01 03:00:00+00', NULL),
	(2, '8d7603ac-1452-4fab-aa89-03047d15baec', '32e63198-37b5-4ac7-8279-ec600c183ec7', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', 'admitted', 'qr', false, NULL, '2027-03-01 03:00:00+00', NULL);
INSERT INTO public.events VALUES
	('8d7603ac-1452-4fab-aa89-03047d15baec', '08e6106d-47b5-4ede-a626-2634aa9149ca', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-01 04:00:00+00', '2027-03-01 07:00:00+00', '2027-03-01 04:00:00+00', '2027-03-01 04:00:00+00', '신분증을 가져오세요', 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 50, 2, NULL, 2, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{}', 'open', NULL, false, false, 1, 1, '2027-03-01 03:00:00+00', 'review', false, '[]', 0, NULL, NULL, false, false, NULL, 0, 0),
	('27af359c-e6ef-413e-b7a8-41d05baa003b', '08e6106d-47b5-4ede-a626-2634aa9149ca', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-05 11:00:00+00', '2027-03-05 14:00:00+00', '2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', '신분증을 가져오세요', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 1, 1, NULL, 1, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{a643e421-ab43-4214-8875-6bf8ae8a8560}', 'open', NULL, false, false, 1, 1, '2027-03-01 07:00:00+00', 'review', false, '[]', 0, NULL, NULL, false, false, NULL, 0, 0),
	('09b49d34-7cf5-4aa9-aac3-a105d5ec11e0', 'a44d8b8d-22bc-445f-9248-e86e389e9c9d', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-05 11:00:00+00', '2027-03-05 14:00:00+00', '2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', '신분증을 가져오세요', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 20, 0, NULL, 0, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{}', 'open', NULL, false, false, 1, 1, '2027-03-01 07:00:00+00', 'review', false, '[]', 0, NULL, NULL, false, false, NULL, 0, 0);
INSERT INTO public.idempotency_keys VALUES
	('b21bd64a-1981-47aa-8094-6b682a1a70a6', '26f7e23a-f74f-42db-abe0-f853298058b4', 'Sqhbqj8UU1HkiAfwBd8-4-aAMp5xaTbLaYsX_aBza5E', '{"post": "08e6106d-47b5-4ede-a626-2634aa9149ca manager", "route": "POST /payments/:id/refund", "answer": {"id": "2b4c3bfd-723d-4f24-a84b-2390b7c27fcd", "method": "card", "paidAt": "2027-03-01T07:00:00.000Z", "status": "partially_refunded", "eventId": "27af359c-e6ef-413e-b7a8-41d05baa003b", "refunds": [{"id": "6570ec62-1aae-4e3f-8650-38da3e9f0cc7", "paidAt": "2027-03-01T07:00:00.000Z", "reason": "host_partial", "status": "paid", "amountKrw": 5000, "createdAt": "2027-03-01T07:00:00.000Z"}], "amountKrw": 30000, "createdAt": "2027-03-01T07:00:00.000Z", "doorFeeKrw": 0, "eventTitle": "금요일 밤 솔로 파티", "providerRef": "sandbox_bf9982786b694428", "refundedKrw": 5000, "businessName": "달빛살롱", "applicationId": "0a624b92-c090-48fb-ad2a-9265e0d57705", "failureReason": null, "refundOwedKrw": 0}}', DEFAULT, '2027-01-06 22:36:28.542+00');
INSERT INTO public.kysely_migration VALUES
	('001-accounts', '2027-01-06T22:36:26.817Z'),
	('002-events', '2027-01-06T22:36:26.832Z'),
	('003-applications', '2027-01-06T22:36:26.844Z'),
	('004-safety', '2027-01-06T22:36:26.853Z'),
	('005-notifications', '2027-01-06T22:36:26.860Z'),
	('006-payments', '2027-01-06T22:36:26.869Z'),
	('007-checkins', '2027-01-06T22:36:26.875Z'),
	('008-chat', '2027-01-06T22:36:26.885Z'),
	('009-reviews', '2027-01-06T22:36:26.892Z'),
	('010-photos-and-banners', '2027-01-06T22:36:26.901Z'),
	('011-office', '2027-01-06T22:36:26.910Z'),
	('012-team-and-safety', '2027-01-06T22:36:26.920Z'),
	('013-host-desk', '2027-01-06T22:36:26.925Z'),
	('014-finding', '2027-01-06T22:36:26.937Z'),
	('015-event-terms', '2027-01-06T22:36:26.941Z'),
	('016-holds-and-waiting', '2027-01-06T22:36:26.954Z'),
	('017-door', '2027-01-06T22:36:26.957Z'),
	('018-checkouts', '2027-01-06T22:36:26.963Z'),
	('019-quicker-lists', '2027-01-06T22:36:26.966Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.listing_changes OVERRIDING SYSTEM VALUE VALUES
	(1, '7f5887e4-ef09-424e-a7e1-cc0ca1e17e02', NULL, '0'),
	(2, '1a4fea14-fba5-4864-ae6c-33f427317b36', '8d7603ac-1452-4fab-aa89-03047d15baec', '743'),
	(3, '48ce0fa7-6c61-49b3-b570-c79a21e5aa32', '8d7603ac-1452-4fab-aa89-03047d15baec', '745'),
	(4, 'c4894d99-9b99-4de2-8f18-1ff2f14d5d59', '8d7603ac-1452-4fab-aa89-03047d15baec', '748'),
	(5, 'f2a3c8d8-33df-43a4-a372-2efec12e8af3', '08e6106d-47b5-4ede-a626-2634aa9149ca', '751'),
	(6, '2f63bb73-c24a-422f-a21b-80c6662a3ab4', '08e6106d-47b5-4ede-a626-2634aa9149ca', '752'),
	(7, '831704ef-0402-43d6-a5c9-3cbc9d600704', '27af359c-e6ef-413e-b7a8-41d05baa003b', '754'),
	(8, 'fa6c93db-4425-47e1-a349-6404eeb38635', '27af359c-e6ef-413e-b7a8-41d05baa003b', '759'),
	(9, '093cc08a-de3c-4ced-8968-e85a0c4ce56b', '09b49d34-7cf5-4aa9-aac3-a105d5ec11e0', '783');
INSERT INTO public.messages VALUES
	('c127af53-1b2e-4db5-ae32-83d6a7c8f8a2', '27af359c-e6ef-413e-b7a8-41d05baa003b', 1, 'b21bd64a-1981-47aa-8094-6b682a1a70a6', true, '4ff19a49-e8da-413e-9618-22d4fa0063a9', '어서 오세요', false, false, '2027-03-01 07:00:00+00');
INSERT INTO public.meta VALUES
	('mode', 'production');
INSERT INTO public.notifications VALUES
	('1f03b5f8-3eb2-4e85-a029-2ea0786e4195', '1029986b-3107-46c9-97a6-0e8dd41dbed9', 'approved', 'c0b0db04-5298-494c-bffa-c06ef4a9c82c', NULL, '{"eventId": "8d7603ac-1452-4fab-aa89-03047d15baec", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('bf5f0e1c-fa04-4a09-b81c-34de052e79ea', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', 'new_application', '8d7603ac-1452-4fab-aa89-03047d15baec', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3', '{"count": 2, "eventId": "8d7603ac-1452-4fab-aa89-03047d15baec", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('2fa1b703-5bb6-46f2-b494-4e73f3950064', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3', 'approved', '32e63198-37b5-4ac7-8279-ec600c183ec7', NULL, '{"eventId": "8d7603ac-1452-4fab-aa89-03047d15baec", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('b8159912-eea3-43bb-8d80-498f7d69c2a9', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', 'new_application', '27af359c-e6ef-413e-b7a8-41d05baa003b', '1029986b-3107-46c9-97a6-0e8dd41dbed9', '{"count": 1, "eventId": "27af359c-e6ef-413e-b7a8-41d05baa003b", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('a0956ddf-33b3-40d6-b117-058524209b34', '1029986b-3107-46c9-97a6-0e8dd41dbed9', 'approved', '0a624b92-c090-48fb-ad2a-9265e0d57705', NULL, '{"eventId": "27af359c-e6ef-413e-b7a8-41d05baa003b", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('914a4c4e-3359-4871-ad93-4c9d79f10b0b', '1029986b-3107-46c9-97a6-0e8dd41dbed9', 'refund', '0a624b92-c090-48fb-ad2a-9265e0d57705', NULL, '{"eventId": "27af359c-e6ef-413e-b7a8-41d05baa003b", "amountKrw": 5000, "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('2406dffa-a9d1-4721-aea1-28dcccdec3ad', '1029986b-3107-46c9-97a6-0e8dd41dbed9', 'message', '27af359c-e6ef-413e-b7a8-41d05baa003b', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', '{"eventId": "27af359c-e6ef-413e-b7a8-41d05baa003b", "eventTitle": "금요일 밤 솔로 파티"}', 1, true, '2027-03-01 07:00:00+00'),
	('6600ea92-b76a-4e2b-9517-e622f698bd50', 'b5ff7ab7-b2ff-4a28-be1a-ca43b7314aef', 'new_application', '09b49d34-7cf5-4aa9-aac3-a105d5ec11e0', 'ecaa82c8-39dd-4825-baa1-5d94d834476c', '{"count": 1, "eventId": "09b49d34-7cf5-4aa9-aac3-a105d5ec11e0", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('3f0ed59d-27fa-46f4-8afa-4bed46bd82d9', 'ecaa82c8-39dd-4825-baa1-5d94d834476c', 'rejected', '171b856e-d42b-4da3-863e-58c003a0c4a7', NULL, '{"reason": "declined", "eventId": "09b49d34-7cf5-4aa9-aac3-a105d5ec11e0", "amountKrw": 30000, "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00');
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES
	('2b4c3bfd-723d-4f24-a84b-2390b7c27fcd', 1, '0a624b92-c090-48fb-ad2a-9265e0d57705', '1029986b-3107-46c9-97a6-0e8dd41dbed9', 30000, 'partially_refunded', NULL, 'card', 'sandbox_bf9982786b694428', NULL, 5000, 0, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 22:36:28.47739+00', 0, NULL, '0c785e53-92f6-42ba-9a13-3fee46e53ae1', '2027-01-06 22:36:28.582155+00', 0),
	('6ddb81ef-bb64-4f19-9ec4-04e7e17849b6', 3, '171b856e-d42b-4da3-863e-58c003a0c4a7', 'ecaa82c8-39dd-4825-baa1-5d94d834476c', 30000, 'captured', NULL, 'card', 'sandbox_aa415c14c4934f7f', NULL, 0, 30000, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 22:36:28.839911+00', 0, NULL, 'b195686f-5b4e-4e0f-8dc3-a1ec9509761b', '2027-01-06 22:36:28.884464+00', 0);
INSERT INTO public.photos VALUES
	('a643e421-ab43-4214-8875-6bf8ae8a8560', '08e6106d-47b5-4ede-a626-2634aa9149ca', '2027-03-03 07:00:00+00', false, '\x524946463800000057454250565038202c0000009001009d012a0800060001402625a00274ba00039800fef0531fe8fae116465ffec66ffe7a3ffcf47fa86000', '\x524946463800000057454250565038202c0000009001009d012a0800060001402625a00274ba00039800fef0531fe8fae116465ffec66ffe7a3ffcf47fa86000');
INSERT INTO public.refresh_tokens VALUES
	('mfN97hUfMKUSLzqmLxQBybTEQbhAaH382o2NJrSADAw', 'b2ce8fae-fded-45d1-842a-32dcc567699a', '2027-03-07 22:36:27.753+00', NULL),
	('xVU6_-uBO74GcOf6kMaORWsPcsPzcAaVXgJ8RpMtkuw', 'b7286b86-e5f8-42f0-8dda-0bcded63e1db', '2027-03-07 22:36:27.814+00', NULL),
	('WIj8UzVVvlvmqbZyxzz-0XGOt_WQgqg70xGDnAuXKv0', '3ee55c9a-5337-4f13-a134-a6823de3d9e7', '2027-03-07 22:36:27.846+00', NULL),
	('qqoL8Q88DOkGZlWh71CWHjh54oDOVszvcHoGnfYDwbc', 'd17e1f94-6bda-44b1-91d1-a1892206296f', '2027-03-07 22:36:28.769+00', NULL),
	('1OkfJLiqQbAOqybvMXqhn0XoeRDic28KBeKSc1Yy_L0', 'a37f7b9d-bc9e-4a27-81e6-5d33ee0e8a3d', '2027-03-07 22:36:28.788+00', NULL);
INSERT INTO public.refunds OVERRIDING SYSTEM VALUE VALUES
	('6570ec62-1aae-4e3f-8650-38da3e9f0cc7', 1, '2b4c3bfd-723d-4f24-a84b-2390b7c27fcd', 5000, 'host_partial', 'paid', '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 22:36:28.569153+00', 0, NULL, '2027-01-06 22:36:28.569559+00'),
	('49d0303f-0610-4dad-b364-ceeeac658d49', 2, '6ddb81ef-bb64-4f19-9ec4-04e7e17849b6', 30000, 'declined', 'owed', '2027-03-01 07:00:00+00', NULL, '2027-01-06 22:36:28.883638+00', 0, 'The sandbox is failing refunds', '2027-01-06 22:36:28.882921+00');
INSERT INTO public.reports VALUES
	('e0b26a41-3827-4388-b234-3488d4cee4c7', '1029986b-3107-46c9-97a6-0e8dd41dbed9', 'review', '19c3c7b8-b875-40e8-8e51-ee1d57db2030', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3', '{"text": "분위기가 좋아서 다음에 또 가고 싶어요", "title": "금요일 밤 솔로 파티", "rating": 3}', true, 'abuse', NULL, 'open', '2027-03-01 07:00:00+00', NULL);
INSERT INTO public.reviews VALUES
	('b295c6cc-10a4-4d08-8878-599fc0240c89', 'c0b0db04-5298-494c-bffa-c06ef4a9c82c', '8d7603ac-1452-4fab-aa89-03047d15baec', '08e6106d-47b5-4ede-a626-2634aa9149ca', '1029986b-3107-46c9-97a6-0e8dd41dbed9', 5, '분위기가 좋아서 다음에 또 가고 싶어요', false, false, false, DEFAULT, '2027-03-01 07:00:00+00'),
	('19c3c7b8-b875-40e8-8e51-ee1d57db2030', '32e63198-37b5-4ac7-8279-ec600c183ec7', '8d7603ac-1452-4fab-aa89-03047d15baec', '08e6106d-47b5-4ede-a626-2634aa9149ca', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3', 3, '분위기가 좋아서 다음에 또 가고 싶어요', false, false, false, DEFAULT, '2027-03-01 07:00:00+00');
INSERT INTO public.seat_alerts VALUES
	('27af359c-e6ef-413e-b7a8-41d05baa003b', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3');
INSERT INTO public.sessions VALUES
	('b2ce8fae-fded-45d1-842a-32dcc567699a', 'b21bd64a-1981-47aa-8094-6b682a1a70a6'),
	('b7286b86-e5f8-42f0-8dda-0bcded63e1db', '1029986b-3107-46c9-97a6-0e8dd41dbed9'),
	('3ee55c9a-5337-4f13-a134-a6823de3d9e7', 'b6082b92-7c57-45e2-a43e-ba4e56b6afa3'),
	('d17e1f94-6bda-44b1-91d1-a1892206296f', 'ecaa82c8-39dd-4825-baa1-5d94d834476c'),
	('a37f7b9d-bc9e-4a27-81e6-5d33ee0e8a3d', 'b5ff7ab7-b2ff-4a28-be1a-ca43b7314aef');
INSERT INTO public.staff_invites VALUES
	('xXbe4SD8ETZy19kJh4qs0cxrgZLlHfzP1WTeGuGY_Lc', '08e6106d-47b5-4ede-a626-2634aa9149ca', '2027-03-08 03:00:00+00', 'b21bd64a-1981-47aa-8094-6b682a1a70a6', 'bf557c7c-7806-41b7-b66b-975d1f8151d2', 'manager', NULL),
	('oP7wp-hx3b57OXQDZwTdpcaKWZNrtuBgg3po2d1MMQc', 'a44d8b8d-22bc-445f-9248-e86e389e9c9d', '2027-03-08 07:00:00+00', 'b5ff7ab7-b2ff-4a28-be1a-ca43b7314aef', 'b0a9f2c9-ef4f-4257-9c73-5700959284c9', 'manager', NULL);
INSERT INTO public.users VALUES
	('b21bd64a-1981-47aa-8094-6b682a1a70a6', '027f5716-d08d-4b78-aafb-3a6ad2c31920', '달빛지기', '1996-03-05', DEFAULT, 'female', '08e6106d-47b5-4ede-a626-2634aa9149ca', false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL, false, DEFAULT),
	('1029986b-3107-46c9-97a6-0e8dd41dbed9', '0ea23c42-7e3c-48da-adca-277abe354a48', '손님1', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL, false, DEFAULT),
	('b6082b92-7c57-45e2-a43e-ba4e56b6afa3', 'b7fead00-d65e-4628-beb2-6632377fe553', '손님2', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL, false, DEFAULT),
	('c9faa254-7057-498b-bd6b-603f41557c9c', NULL, NULL, NULL, DEFAULT, NULL, NULL, false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, '2027-03-01 07:00:00+00', false, DEFAULT),
	('ecaa82c8-39dd-4825-baa1-5d94d834476c', 'a48a784a-82b5-4423-a8c8-ed16c4a76a8e', '봄날', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL, false, DEFAULT),
	('b5ff7ab7-b2ff-4a28-be1a-ca43b7314aef', '43155c55-d64f-41db-bf09-fe08197327da', '달빛지기', '1996-03-05', DEFAULT, 'female', 'a44d8b8d-22bc-445f-9248-e86e389e9c9d', false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL, false, DEFAULT);
SELECT pg_catalog.setval('public.application_steps_seq_seq', 13, true);
SELECT pg_catalog.setval('public.applications_seq_seq', 4, true);
SELECT pg_catalog.setval('public.checkouts_seq_seq', 1, false);
SELECT pg_catalog.setval('public.door_log_id_seq', 2, true);
SELECT pg_catalog.setval('public.line_order', 1, false);
SELECT pg_catalog.setval('public.listing_changes_seq_seq', 9, true);
SELECT pg_catalog.setval('public.payments_seq_seq', 4, true);
SELECT pg_catalog.setval('public.refunds_seq_seq', 2, true);
ALTER TABLE ONLY public.application_steps
    ADD CONSTRAINT application_steps_pkey PRIMARY KEY (application_id, seq);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_submission_key UNIQUE (submission);
ALTER TABLE ONLY public.banners
    ADD CONSTRAINT banners_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.bans
    ADD CONSTRAINT bans_pkey PRIMARY KEY (user_id, business_id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.businesses
    ADD CONSTRAINT businesses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_pkey PRIMARY KEY (user_id, room_id);
ALTER TABLE ONLY public.chat_rooms
    ADD CONSTRAINT chat_rooms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.checkouts
    ADD CONSTRAINT checkouts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.door_log
    ADD CONSTRAINT door_log_pkey PRIMARY KEY (event_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_pkey PRIMARY KEY (user_id, business_id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.listing_changes
    ADD CONSTRAINT listing_changes_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_room_id_seq_key UNIQUE (room_id, seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_room_id_client_id_key UNIQUE (sender_id, room_id, client_id);
ALTER TABLE ONLY public.meta
    ADD CONSTRAINT meta_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_application_id_key UNIQUE (application_id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.saved_events
    ADD CONSTRAINT saved_events_pkey PRIMARY KEY (user_id, event_id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_pkey PRIMARY KEY (event_id, user_id);
ALTER TABLE ONLY public.sent_reminders
    ADD CONSTRAINT sent_reminders_pkey PRIMARY KEY (application_id, starts_at, hours_before);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_id_key UNIQUE (id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_pkey PRIMARY KEY (subject_hash);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_user_id_key UNIQUE (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_subject_key UNIQUE (auth_subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.waiting_notices
    ADD CONSTRAINT waiting_notices_pkey PRIMARY KEY (event_id);
CREATE INDEX applications_event_id_created_at_id_idx ON public.applications USING btree (event_id, created_at, id);
CREATE INDEX applications_event_id_status_created_at_id_idx ON public.applications USING btree (event_id, status, created_at, id);
CREATE INDEX applications_left_idx ON public.applications USING btree ("left"(check_in_code, 8));
CREATE INDEX applications_user_id_created_at_id_idx ON public.applications USING btree (user_id, created_at, id);
CREATE INDEX applications_user_id_ended_at_id_idx ON public.applications USING btree (user_id, ended_at, id) WHERE (ended_at IS NOT NULL);
CREATE INDEX applications_user_id_event_id_seq_idx ON public.applications USING btree (user_id, event_id, seq);
CREATE INDEX applications_user_id_event_starts_at_id_idx ON public.applications USING btree (user_id, event_starts_at, id);
CREATE INDEX audit_entries_at_id_idx ON public.audit_entries USING btree (at, id);
CREATE INDEX banners_ends_at_idx ON public.banners USING btree (ends_at);
CREATE INDEX bans_business_id_created_at_user_id_idx ON public.bans USING btree (business_id, created_at, user_id);
CREATE INDEX blocks_blocked_id_idx ON public.blocks USING btree (blocked_id);
CREATE INDEX blocks_blocker_id_created_at_idx ON public.blocks USING btree (blocker_id, created_at);
CREATE INDEX businesses_created_at_id_idx ON public.businesses USING btree (created_at, id);
CREATE UNIQUE INDEX charged_once ON public.payments USING btree (application_id) WHERE (status <> 'failed'::text);
CREATE INDEX chat_reads_room_id_idx ON public.chat_reads USING btree (room_id);
CREATE INDEX checkouts_application_id_seq_idx ON public.checkouts USING btree (application_id, seq);
CREATE UNIQUE INDEX door_log_application_id_result_scan_id_idx ON public.door_log USING btree (application_id, result, scan_id) WHERE offline;
CREATE INDEX door_log_happened_at_idx ON public.door_log USING brin (happened_at);
CREATE INDEX draft_events ON public.events USING btree (business_id, starts_at, id) WHERE (status = 'draft'::text);
CREATE INDEX events_business_id_starts_at_id_idx ON public.events USING btree (business_id, starts_at, id);
CREATE INDEX events_photo_ids_idx ON public.events USING gin (photo_ids) WHERE (photo_ids <> '{}'::uuid[]);
CREATE INDEX events_series_id_starts_at_idx ON public.events USING btree (series_id, starts_at) WHERE (series_id IS NOT NULL);
CREATE INDEX failed_charges ON public.payments USING btree (user_id, tried_at) WHERE (status = 'failed'::text);
CREATE INDEX follows_business_id_idx ON public.follows USING btree (business_id);
CREATE INDEX follows_user_id_created_at_business_id_idx ON public.follows USING btree (user_id, created_at, business_id);
CREATE INDEX hidden_users ON public.users USING btree (id) WHERE hidden;
CREATE INDEX idempotency_keys_created_at_idx ON public.idempotency_keys USING btree (created_at);
CREATE INDEX idempotency_keys_named_ids_idx ON public.idempotency_keys USING gin (named_ids jsonb_path_ops) WHERE (named_ids IS NOT NULL);
CREATE INDEX listing_changes_xid_idx ON public.listing_changes USING btree (xid);
CREATE INDEX messages_sent_at_idx ON public.messages USING brin (sent_at);
CREATE INDEX notifications_created_at_idx ON public.notifications USING brin (created_at);
CREATE INDEX notifications_user_id_created_at_id_idx ON public.notifications USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX one_active_application ON public.applications USING btree (user_id, event_id) WHERE ((status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text, 'approved'::text])) OR (end_reason = 'declined'::text));
CREATE UNIQUE INDEX one_guest_number ON public.applications USING btree (event_id, guest_number) WHERE (guest_number IS NOT NULL);
CREATE UNIQUE INDEX one_notice_per_room ON public.notifications USING btree (user_id, target_id) WHERE (kind = 'message'::text);
CREATE UNIQUE INDEX one_operator_per_name ON public.operators USING btree (name) WHERE (password_hash IS NOT NULL);
CREATE UNIQUE INDEX one_standing_report ON public.reports USING btree (reporter_id, target_type, target_id) WHERE (status <> 'dismissed'::text);
CREATE INDEX open_charges ON public.payments USING btree (tried_at) WHERE (status = 'authorized'::text);
CREATE INDEX owed_refunds ON public.refunds USING btree (tried_at) WHERE (status = 'owed'::text);
CREATE INDEX payments_application_id_seq_idx ON public.payments USING btree (application_id, seq);
CREATE INDEX payments_created_at_idx ON public.payments USING brin (created_at);
CREATE INDEX payments_user_id_created_at_id_idx ON public.payments USING btree (user_id, created_at, id);
CREATE INDEX photos_business_id_idx ON public.photos USING btree (business_id) WHERE (NOT seen_in_use);
CREATE INDEX photos_check_at_idx ON public.photos USING btree (check_at);
CREATE INDEX refresh_tokens_expires_at_idx ON public.refresh_tokens USING btree (expires_at);
CREATE INDEX refresh_tokens_session_id_idx ON public.refresh_tokens USING btree (session_id);
CREATE INDEX refunds_payment_id_seq_idx ON public.refunds USING btree (payment_id, seq);
CREATE INDEX reports_author_id_idx ON public.reports USING btree (author_id);
CREATE INDEX reports_created_at_id_idx ON public.reports USING btree (created_at, id) WHERE (status = 'open'::text);
CREATE INDEX reports_reporter_id_created_at_id_idx ON public.reports USING btree (reporter_id, created_at, id);
CREATE INDEX reports_resolved_at_idx ON public.reports USING btree (resolved_at) WHERE (resolved_at IS NOT NULL);
CREATE INDEX reports_target_id_idx ON public.reports USING btree (target_id);
CREATE INDEX reviews_business_id_created_at_id_idx ON public.reviews USING btree (business_id, created_at, id) WHERE visible;
CREATE INDEX reviews_event_id_idx ON public.reviews USING btree (event_id);
CREATE INDEX reviews_user_id_idx ON public.reviews USING btree (user_id);
CREATE INDEX saved_events_event_id_idx ON public.saved_events USING btree (event_id);
CREATE INDEX seat_alerts_user_id_idx ON public.seat_alerts USING btree (user_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX staff_invites_business_id_idx ON public.staff_invites USING btree (business_id);
CREATE INDEX unfinished_events ON public.events USING btree (ends_at) WHERE (status = ANY (ARRAY['open'::text, 'closed'::text]));
CREATE INDEX unread_notifications ON public.notifications USING btree (user_id, target_id) WHERE (NOT read);
CREATE INDEX users_business_id_idx ON public.users USING btree (business_id) WHERE (business_id IS NOT NULL);
CREATE INDEX users_search_form_idx ON public.users USING btree (public.search_form(nickname));
CREATE INDEX users_suspended_at_id_idx ON public.users USING btree (suspended_at, id) WHERE (suspended_at IS NOT NULL);
CREATE INDEX waiting_applications ON public.applications USING btree (event_id) WHERE (status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text]));
CREATE INDEX waiting_list ON public.applications USING btree (event_id, line_seq) WHERE ((status = 'pending_review'::text) AND (wait_until IS NOT NULL));
CREATE TRIGGER add_inserted AFTER INSERT ON public.reviews REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('1');
CREATE TRIGGER add_updated AFTER UPDATE ON public.reviews REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('1');
CREATE TRIGGER log_change AFTER UPDATE ON public.businesses FOR EACH ROW EXECUTE FUNCTION public.log_listing_change();
CREATE TRIGGER log_change AFTER INSERT OR DELETE OR UPDATE ON public.events FOR EACH ROW EXECUTE FUNCTION public.log_listing_change();
CREATE TRIGGER read_author_hidden BEFORE INSERT ON public.reviews FOR EACH ROW EXECUTE FUNCTION public.read_author_hidden();
CREATE TRIGGER read_event_start BEFORE INSERT ON public.applications FOR EACH ROW EXECUTE FUNCTION public.read_event_start();
CREATE TRIGGER revise_check_in BEFORE UPDATE OF checked_in_at ON public.applications FOR EACH ROW EXECUTE FUNCTION public.revise_check_in();
CREATE TRIGGER spread_author_hidden AFTER UPDATE OF hidden ON public.users FOR EACH ROW WHEN ((old.hidden <> new.hidden)) EXECUTE FUNCTION public.spread_author_hidden();
CREATE TRIGGER spread_event_start AFTER UPDATE OF starts_at ON public.events FOR EACH ROW WHEN ((old.starts_at <> new.starts_at)) EXECUTE FUNCTION public.spread_event_start();
CREATE TRIGGER subtract_deleted AFTER DELETE ON public.reviews REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('-1');
CREATE TRIGGER subtract_updated AFTER UPDATE ON public.reviews REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('-1');
ALTER TABLE ONLY public.application_steps
    ADD CONSTRAINT application_steps_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.banners
    ADD CONSTRAINT banners_photo_id_fkey FOREIGN KEY (photo_id) REFERENCES public.photos(id);
ALTER TABLE ONLY public.bans
    ADD CONSTRAINT bans_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.bans
    ADD CONSTRAINT bans_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_room_id_fkey FOREIGN KEY (room_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.chat_rooms
    ADD CONSTRAINT chat_rooms_id_fkey FOREIGN KEY (id) REFERENCES public.events(id);
ALTER TABLE ONLY public.checkouts
    ADD CONSTRAINT checkouts_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_room_id_fkey FOREIGN KEY (room_id) REFERENCES public.chat_rooms(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.saved_events
    ADD CONSTRAINT saved_events_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.saved_events
    ADD CONSTRAINT saved_events_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sent_reminders
    ADD CONSTRAINT sent_reminders_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_invited_by_fkey FOREIGN KEY (invited_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_used_by_fkey FOREIGN KEY (used_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.waiting_notices
    ADD CONSTRAINT waiting_notices_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
