package account

import (
	"encoding/hex"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sanpoint.app/server/internal/secret"
)

// tokenSigner signs session tokens. They have no expiry: an anonymous account
// cannot sign in again, so the server revokes sessions instead.
type tokenSigner struct {
	currentKeyID string
	keysByID     map[string][]byte
}

type tokenClaims struct {
	profileID    uuid.UUID
	sessionID    uuid.UUID
	isKeyCurrent bool
}

func newTokenSigner(keys []secret.Key) tokenSigner {
	signer := tokenSigner{currentKeyID: hex.EncodeToString(keys[0].ComputeID()), keysByID: map[string][]byte{}}
	for _, key := range keys {
		signer.keysByID[hex.EncodeToString(key.ComputeID())] = key[:]
	}
	return signer
}

func (s tokenSigner) sign(profileID, sessionID uuid.UUID) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{Subject: profileID.String(), ID: sessionID.String()})
	token.Header["kid"] = s.currentKeyID
	return token.SignedString(s.keysByID[s.currentKeyID])
}

func (s tokenSigner) verify(signedToken string) (tokenClaims, error) {
	var claims jwt.RegisteredClaims
	var keyID string
	_, err := jwt.ParseWithClaims(signedToken, &claims, func(token *jwt.Token) (any, error) {
		keyID, _ = token.Header["kid"].(string)
		key, found := s.keysByID[keyID]
		if !found {
			return nil, errors.New("unknown key ID")
		}
		return key, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return tokenClaims{}, fmt.Errorf("parse token: %w", err)
	}
	profileID, subjectErr := uuid.Parse(claims.Subject)
	sessionID, idErr := uuid.Parse(claims.ID)
	return tokenClaims{profileID: profileID, sessionID: sessionID, isKeyCurrent: keyID == s.currentKeyID}, errors.Join(subjectErr, idErr)
}
